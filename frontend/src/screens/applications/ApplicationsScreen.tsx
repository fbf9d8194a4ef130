import { needsAnswer, type ApplicationProgress } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { ApplicationList } from '../../components/applications/ApplicationList';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { useApplicationProgress } from '../../data/applicationProgress';
import { useScheduleTime } from '../../data/useScheduleTime';
import { formatCount } from '../../formatting/text';
import type { TabScreenProps } from '../../navigation/types';

function formatSubtitle(progressList: ApplicationProgress[], now: number): string | undefined {
  if (progressList.length === 0) return undefined;
  const unansweredCount = progressList.filter((progress) => needsAnswer(progress, now)).length;
  if (unansweredCount === 0) return formatCount(progressList.length, 'application');
  return `${formatCount(unansweredCount, 'needs', 'need')} your answer`;
}

export function ApplicationsScreen({ navigation }: TabScreenProps<'Applications'>): ReactElement {
  const progressQuery = useApplicationProgress();
  const now = useScheduleTime(progressQuery.data);
  const browseAction = { label: 'See matched jobs', onPress: () => navigation.navigate('Home') };

  return (
    <Screen title="Applications" subtitle={formatSubtitle(progressQuery.data ?? [], now)} isScrollable={false}>
      <QueryStateView queries={[progressQuery]} errorTitle="Couldn't load your applications">
        {(progressList) =>
          progressList.length > 0 ? (
            <ApplicationList progressList={progressList} now={now} emptyAction={browseAction} />
          ) : (
            <ScreenContent>
              <EmptyState
                illustration="applications"
                title="No applications yet"
                message="Tap Interested on a job and follow its progress here."
                action={browseAction}
              />
            </ScreenContent>
          )
        }
      </QueryStateView>
    </Screen>
  );
}
