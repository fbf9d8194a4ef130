import { useState, type ReactElement } from 'react';
import { BookingSheet } from '../../components/interviews/BookingSheet';
import { InterviewTabContent } from '../../components/interviews/InterviewTabContent';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useApplicationProgress } from '../../data/applicationProgress';
import { useScheduleTime } from '../../data/useScheduleTime';
import type { InterviewBooking } from '../../formatting/calendarEvent';
import type { TabScreenProps } from '../../navigation/types';

const TAB_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function InterviewsScreen({ navigation, route }: TabScreenProps<'Interviews'>): ReactElement {
  const tab = route.params?.tab ?? 'upcoming';
  const progressQuery = useApplicationProgress();
  const now = useScheduleTime(progressQuery.data);
  const [booking, setBooking] = useState<InterviewBooking | null>(null);

  const tabControl = (
    <SegmentedControl
      variant="header"
      label="Interview lists"
      options={TAB_OPTIONS}
      value={tab}
      onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
    />
  );

  return (
    <Screen title="Interviews" headerBottom={tabControl} isScrollable={false}>
      <QueryStateView queries={[progressQuery]} errorTitle="Couldn't load your interviews">
        {(progressList) => (
          <InterviewTabContent tab={tab} progressList={progressList} now={now} onBooked={setBooking} />
        )}
      </QueryStateView>
      <BookingSheet booking={booking} now={now} onClose={() => setBooking(null)} />
    </Screen>
  );
}
