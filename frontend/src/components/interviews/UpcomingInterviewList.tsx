import type { InterviewEntry, SlotProposal } from '@rolelight/domain';
import type { ReactElement } from 'react';
import type { InterviewBooking } from '../../formatting/calendarEvent';
import { CardList } from '../lists/CardList';
import { DeviceCheckButton } from './DeviceCheckButton';
import { SlotProposalCard } from './SlotProposalCard';
import { UpcomingInterviewCard } from './UpcomingInterviewCard';

interface UpcomingInterviewListProps {
  entries: InterviewEntry[];
  proposals: SlotProposal[];
  now: number;
  onBooked: (booking: InterviewBooking) => void;
}

/** Lists the next interview, then the proposals, then the later interviews. */
export function UpcomingInterviewList({ entries, proposals, now, onBooked }: UpcomingInterviewListProps): ReactElement {
  return (
    <CardList
      data={[...entries.slice(0, 1), ...proposals, ...entries.slice(1)]}
      ListFooterComponent={entries.length === 0 ? DeviceCheckButton : null}
      keyExtractor={(item) => ('interview' in item ? item.interview.id : item.application.id)}
      getItemType={(item) => ('interview' in item ? 'interview' : 'proposal')}
      renderItem={({ item }) =>
        'interview' in item ? (
          <UpcomingInterviewCard entry={item} isNext={item === entries[0]} now={now} />
        ) : (
          <SlotProposalCard proposal={item} now={now} onBooked={onBooked} showsJob />
        )
      }
    />
  );
}
