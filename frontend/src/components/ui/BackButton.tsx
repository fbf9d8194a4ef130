import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from './IconButton';

interface BackButtonProps {
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function BackButton(props: BackButtonProps): ReactElement {
  return <IconButton icon="chevron-back" label="Go back" color="onHeader" {...props} />;
}
