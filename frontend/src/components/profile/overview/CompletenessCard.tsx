import { useNavigation } from '@react-navigation/native';
import { calculateCompleteness, getIncompleteSections } from '@rolelight/domain';
import type { ProfileFields, ScoredSection } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { sizes } from '../../../theme';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ScoreRing } from '../../ui/ScoreRing';

const NEXT_STEP_TITLES: Record<ScoredSection, string> = {
  basics: 'Complete your contact details',
  skills: 'Add a primary skill',
  experience: 'Add your experience',
  education: 'Add your education',
  introVideo: 'Add an intro video',
};

export function CompletenessCard({ profile }: { profile: ProfileFields }): ReactElement {
  const navigation = useNavigation();
  const percentage = calculateCompleteness(profile);
  const incompleteSections = getIncompleteSections(profile);
  const [section] = incompleteSections;
  const remainingSteps = incompleteSections.length === 1 ? 'One step' : `${incompleteSections.length} steps`;
  const ring = (
    <ScoreRing
      value={percentage}
      suffix="%"
      size={sizes.control}
      tone={section ? 'accent' : 'success'}
      label={`Profile ${percentage}% complete`}
    />
  );
  return (
    <Card>
      {section ? (
        <ListRow
          leading={ring}
          title={NEXT_STEP_TITLES[section]}
          subtitle={`${remainingSteps} to a complete profile`}
          onPress={() => navigation.navigate('EditProfileSection', { section })}
        />
      ) : (
        <ListRow leading={ring} title="Your profile is complete" subtitle="Keep it up to date as you grow" />
      )}
    </Card>
  );
}
