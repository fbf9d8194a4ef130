import { GOOD_MATCH_SCORE, partitionSkills } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { JobList } from '../../components/jobs/list/JobList';
import { useJobCardRenderer } from '../../components/jobs/list/useJobCardRenderer';
import { SkillSheet } from '../../components/profile/SkillSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { useCatalogue } from '../../data/jobs/catalogue';
import { useMatchCandidate } from '../../data/jobs/matches';
import { useLiftedJobs } from '../../data/jobs/skillInsights';
import { formatCount } from '../../formatting/text';
import type { StackScreenProps } from '../../navigation/types';

export function SkillJobsScreen({ navigation, route }: StackScreenProps<'SkillJobs'>): ReactElement {
  // A link can omit the parameter.
  const skillName = route.params?.skillName ?? 'this skill';
  const catalogueQuery = useCatalogue();
  const liftedJobs = useLiftedJobs(skillName);
  const renderJobCard = useJobCardRenderer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isHeld = partitionSkills([skillName], useMatchCandidate()).heldNames.length > 0;
  const hasJobs = liftedJobs.length > 0;

  return (
    <Screen
      title={`With ${skillName}`}
      subtitle={
        hasJobs ? `${formatCount(liftedJobs.length, 'job')} would reach ${GOOD_MATCH_SCORE} or more` : undefined
      }
      onBack={navigation.goBack}
      isScrollable={false}
      footer={hasJobs && <Button icon="add" label="I have this skill" onPress={() => setIsSheetVisible(true)} />}
    >
      <QueryStateView queries={[catalogueQuery]} errorTitle="Couldn't load jobs">
        {() => (
          <JobList
            items={liftedJobs}
            renderItem={({ item }) => renderJobCard(item, `With ${skillName} this would be ${item.scoreWithSkill}`)}
            keyExtractor={({ job }) => job.id}
            emptyState={
              <EmptyState
                illustration="jobs"
                title={isHeld ? `${skillName} is on your profile` : 'No jobs to lift'}
                message={
                  isHeld
                    ? 'Your match scores now count it.'
                    : `${skillName} alone wouldn't lift any open job to a score of ${GOOD_MATCH_SCORE}.`
                }
                action={{ label: 'See matched jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
              />
            }
          />
        )}
      </QueryStateView>
      <SkillSheet initialName={skillName} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
