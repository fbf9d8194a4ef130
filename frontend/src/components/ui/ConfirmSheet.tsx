import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}
