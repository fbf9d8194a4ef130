import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import type { ButtonAction } from '../ui/Button';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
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
    <Row wrap>
      {removeAction && <Button {...removeAction} variant="dangerGhost" icon="trash-outline" />}
      <Button label={submitLabel} onPress={() => formRef.current?.submit()} style={styles.submitButton} />
    </Row>
  );
  return <Sheet {...sheetProps} footer={footer} />;
}

const styles = StyleSheet.create({ submitButton: { flexGrow: 1 } });
