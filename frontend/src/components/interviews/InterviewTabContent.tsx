import { useNavigation } from '@react-navigation/native';
import { buildInterviewSchedule, listSlotProposals, type ApplicationProgress } from '@rolelight/domain';
import { useMemo, type ReactElement } from 'react';
import type { InterviewBooking } from '../../formatting/calendarEvent';
import { CardList } from '../lists/CardList';
import { EmptyState } from '../ui/EmptyState';
import { ScreenContent } from '../ui/ScreenContent';
import { PastInterviewCard } from './PastInterviewCard';
import { UpcomingInterviewList } from './UpcomingInterviewList';

const EMPTY_TEXTS_BY_TAB = {
  upcoming: {
    title: 'No upcoming interviews',
    message: 'When a company shortlists you, the times it proposes appear here.',
  },
  past: { title: 'No past interviews', message: 'Finished interviews appear here with their feedback.' },
};

interface InterviewTabContentProps {
  tab: keyof typeof EMPTY_TEXTS_BY_TAB;
  progressList: ApplicationProgress[];
  now: number;
  onBooked: (booking: InterviewBooking) => void;
}

export function InterviewTabContent({ tab, progressList, now, onBooked }: InterviewTabContentProps): ReactElement {
  const navigation = useNavigation();
  const { upcomingEntries, pastEntries } = useMemo(
    () => buildInterviewSchedule(progressList, now),
    [progressList, now],
  );
  const proposals = useMemo(() => listSlotProposals(progressList, now), [progressList, now]);
  const hasUpcomingItems = upcomingEntries.length > 0 || proposals.length > 0;
  const hasPastItems = pastEntries.length > 0;

  if (tab === 'upcoming' && hasUpcomingItems) {
    return <UpcomingInterviewList entries={upcomingEntries} proposals={proposals} now={now} onBooked={onBooked} />;
  }
  if (tab === 'past' && hasPastItems) {
    return (
      <CardList
        data={pastEntries}
        keyExtractor={({ interview }) => interview.id}
        renderItem={({ item }) => <PastInterviewCard entry={item} now={now} />}
      />
    );
  }
  return (
    <ScreenContent>
      <EmptyState
        illustration="interviews"
        title={hasUpcomingItems || hasPastItems ? EMPTY_TEXTS_BY_TAB[tab].title : 'No interviews yet'}
        message={EMPTY_TEXTS_BY_TAB[tab].message}
        action={{ label: 'See matched jobs', onPress: () => navigation.navigate('Tabs', { screen: 'Home' }) }}
        secondaryAction={{ label: 'Test my setup', onPress: () => navigation.navigate('DeviceCheck') }}
      />
    </ScreenContent>
  );
}
