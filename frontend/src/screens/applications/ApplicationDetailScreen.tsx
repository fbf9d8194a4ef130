import { listSlotProposals, type ApplicationProgress, type Note } from '@rolelight/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { ApplicationOverviewCard } from '../../components/applications/ApplicationOverviewCard';
import { InterviewHistoryCard } from '../../components/applications/InterviewHistoryCard';
import { MissingRecordState } from '../../components/applications/MissingRecordState';
import { NoteCard } from '../../components/applications/NoteCard';
import { TimelineCard } from '../../components/applications/TimelineCard';
import { BookingSheet } from '../../components/interviews/BookingSheet';
import { SlotProposalCard } from '../../components/interviews/SlotProposalCard';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { useApplicationProgress } from '../../data/applicationProgress';
import { useRefresh } from '../../data/core/useConnection';
import { useNotes } from '../../data/notes';
import { useScheduleTime } from '../../data/useScheduleTime';
import type { InterviewBooking } from '../../formatting/calendarEvent';
import type { StackScreenProps } from '../../navigation/types';

export function ApplicationDetailScreen({ navigation, route }: StackScreenProps<'ApplicationDetail'>): ReactElement {
  const { applicationId } = route.params;
  const progressQuery = useApplicationProgress();
  const notesQuery = useNotes();
  const refreshProps = useRefresh();
  const now = useScheduleTime(progressQuery.data);
  const [booking, setBooking] = useState<InterviewBooking | null>(null);

  function renderContent(progressList: ApplicationProgress[], notes: Note[]): ReactElement {
    const progress = progressList.find(({ application }) => application.id === applicationId);
    if (!progress) return <MissingRecordState title="Couldn't find this application" />;
    const proposal = listSlotProposals(progressList, now).find(({ application }) => application.id === applicationId);
    const noteText = notes.find(({ id }) => id === applicationId)?.text ?? '';
    // A notification tap can change applicationId in place, and the key then closes the previous application's sheets.
    return (
      <Fragment key={applicationId}>
        <ApplicationOverviewCard progress={progress} now={now} />
        {proposal && <SlotProposalCard proposal={proposal} now={now} onBooked={setBooking} />}
        {progress.interviewEntries.length > 0 && <InterviewHistoryCard entries={progress.interviewEntries} now={now} />}
        <TimelineCard progress={progress} now={now} />
        <NoteCard application={progress.application} text={noteText} />
      </Fragment>
    );
  }

  return (
    <Screen title="Application details" onBack={navigation.goBack} {...refreshProps}>
      <QueryStateView queries={[progressQuery, notesQuery]} errorTitle="Couldn't load this application">
        {renderContent}
      </QueryStateView>
      <BookingSheet booking={booking} now={now} onClose={() => setBooking(null)} />
    </Screen>
  );
}
