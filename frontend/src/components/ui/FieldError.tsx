import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { SheetErrorsContext } from '../../contexts/SheetErrorsContext';
import { IconText } from './IconText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const sheetErrors = use(SheetErrorsContext);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View ref={sheetErrors?.registerError} accessible role="alert" aria-label={message}>
      <IconText icon="alert-circle" text={message} color="danger" />
    </View>
  );
}
