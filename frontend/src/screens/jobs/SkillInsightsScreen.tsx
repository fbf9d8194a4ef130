import { GOOD_MATCH_SCORE } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { SkillInsightCard } from '../../components/jobs/SkillInsightCard';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { useRefresh } from '../../data/core/useConnection';
import { useCatalogue } from '../../data/jobs/catalogue';
import { useSkillInsights } from '../../data/jobs/skillInsights';
import type { StackScreenProps } from '../../navigation/types';

export function SkillInsightsScreen({ navigation }: StackScreenProps<'SkillInsights'>): ReactElement {
  const catalogueQuery = useCatalogue();
  const insights = useSkillInsights();
  const refreshProps = useRefresh();

  function renderInsights(): ReactElement {
    const [topInsight] = insights;
    if (!topInsight) {
      return (
        <EmptyState
          illustration="education"
          title="No suggestions yet"
          message={`No single skill would lift a job to ${GOOD_MATCH_SCORE} right now. Check that your profile has all your skills.`}
          action={{
            label: 'Add skills',
            onPress: () => navigation.navigate('EditProfileSection', { section: 'skills' }),
          }}
        />
      );
    }
    return (
      <>
        <Banner
          tone="accent"
          title="One skill away from a good match"
          message={`These skills would lift the most jobs to a score of ${GOOD_MATCH_SCORE} or more.`}
        />
        {insights.map((insight) => (
          <SkillInsightCard
            key={insight.skillName}
            insight={insight}
            maxLiftedJobCount={topInsight.liftedJobs.length}
            onPress={() => navigation.navigate('SkillJobs', { skillName: insight.skillName })}
          />
        ))}
      </>
    );
  }

  return (
    <Screen title="Skills to learn next" onBack={navigation.goBack} {...refreshProps}>
      <QueryStateView queries={[catalogueQuery]} errorTitle="Couldn't load jobs">
        {renderInsights}
      </QueryStateView>
    </Screen>
  );
}
