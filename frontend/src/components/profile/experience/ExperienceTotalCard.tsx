import { getTotalExperienceMonths } from '@rolelight/domain';
import type { ProfileFields } from '@rolelight/domain';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useProfileEditor } from '../../../data/profile';
import { formatExperienceMonths } from '../../../formatting/jobs';
import { FormSheet } from '../../forms/FormSheet';
import type { FormHandle } from '../../forms/useDraftForm';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { PendingProfileMark } from '../PendingProfileMark';
import { ExperienceTotalForm } from './ExperienceTotalForm';

export function ExperienceTotalCard({ profile }: { profile: ProfileFields }): ReactElement {
  const { getCurrentTime } = useServices();
  const editor = useProfileEditor();
  const formRef = useRef<FormHandle>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const totalMonths = getTotalExperienceMonths(profile, getCurrentTime());
  const isOverridden = profile.experienceMonthsOverride !== null;
  return (
    <Card gap="sm">
      <SectionLabel
        action={{ icon: 'create-outline', label: 'Edit total experience', onPress: () => setIsSheetVisible(true) }}
      >
        Total experience
      </SectionLabel>
      <Row justify="space-between">
        <Text variant="heading">{formatExperienceMonths(totalMonths)}</Text>
        <PendingProfileMark keys={['experienceMonthsOverride']} />
      </Row>
      <Text variant="caption" color="textMuted">
        {isOverridden ? 'Set by you.' : 'Added up from your roles.'} It counts towards your match scores.
      </Text>
      {isOverridden && (
        <Button
          variant="secondary"
          size="compact"
          label="Count from my roles"
          onPress={() => editor.saveFields({ experienceMonthsOverride: null })}
        />
      )}
      <FormSheet
        title="Total experience"
        isVisible={isSheetVisible}
        onClose={closeSheet}
        formRef={formRef}
        submitLabel="Save total"
      >
        <ExperienceTotalForm ref={formRef} totalMonths={totalMonths} onSaved={closeSheet} />
      </FormSheet>
    </Card>
  );
}
