import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

interface WizardFooterProps {
  isLastStep: boolean;
  /** Whether an intro video is saved or uploading. Until then, recording is the last step's main action. */
  hasVideo: boolean;
  onNext: () => void;
  /** Absent on the first step. */
  onBack: (() => void) | undefined;
}

export function WizardFooter({ isLastStep, hasVideo, onNext, onBack }: WizardFooterProps): ReactElement {
  return (
    <Row align="stretch">
      {onBack && <Button variant="secondary" label="Back" onPress={onBack} style={styles.back} />}
      {isLastStep && !hasVideo ? (
        <Button variant="secondary" label="Skip and finish" onPress={onNext} style={styles.next} />
      ) : (
        <Button label={isLastStep ? 'Finish' : 'Next'} onPress={onNext} style={styles.next} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ back: { minWidth: '30%' }, next: { flex: 1 } });
