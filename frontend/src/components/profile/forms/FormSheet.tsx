import type { ReactElement, ReactNode, RefObject } from 'react';
import { Button } from '../../ui/Button';
import type { ButtonAction } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import type { FormHandle } from './useDraftForm';

export interface SheetVisibility {
  isVisible: boolean;
  onClose: () => void;
}

interface FormSheetProps extends SheetVisibility {
  title: string;
  formRef: RefObject<FormHandle | null>;
  submitLabel: string;
  removeAction?: ButtonAction;
  children: ReactNode;
}

export function FormSheet({ formRef, submitLabel, removeAction, ...sheetProps }: FormSheetProps): ReactElement {
  const footer = (
    <Row gap="lg">
      {removeAction && <Button {...removeAction} variant="dangerGhost" icon="trash-outline" />}
      <Stack flex={1}>
        <Button label={submitLabel} onPress={() => formRef.current?.submit()} />
      </Stack>
    </Row>
  );
  return <Sheet {...sheetProps} footer={footer} />;
}
