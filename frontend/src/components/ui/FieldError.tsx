import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconText } from './IconText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-label={message}>
      <IconText icon="alert-circle" text={message} color="danger" />
    </View>
  );
}
