import { SETUP_STEPS } from '@rolelight/domain';
import type { SetupStep } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { SECTIONS } from '../profile/sections';
import { SegmentedBar } from '../ui/SegmentedBar';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

export function WizardProgress({ step, completeness }: { step: SetupStep; completeness: number }): ReactElement {
  const stepNumber = SETUP_STEPS.indexOf(step) + 1;
  const { label, shortLabel = label } = SECTIONS[step];
  const stepText = `Step ${stepNumber} of ${SETUP_STEPS.length} · ${shortLabel}`;
  useAnnouncement(stepText);
  return (
    <Stack gap="sm">
      <View style={styles.labels}>
        <Text variant="caption" color="onHeaderMuted">
          {stepText}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {`Profile ${completeness}% complete`}
        </Text>
      </View>
      <SegmentedBar variant="header" segmentCount={SETUP_STEPS.length} filledCount={stepNumber} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
