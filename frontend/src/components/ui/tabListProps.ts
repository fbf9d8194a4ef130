import { Platform, type ViewProps } from 'react-native';

/** iOS has no trait for `role="tab"`. VoiceOver says "tab" for the subviews of a tab bar, which must not be flattened. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
