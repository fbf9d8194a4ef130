import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.5;

/** Whether the system's font scale is so large that a word needs the full width of its row. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
