import { useApplications } from '../../data/applications';
import { useIsOffline } from '../../data/core/useConnection';
import { useDrafts } from '../../data/drafts';
import { useFeedback } from '../../data/feedback';
import { useInterviews, useSlots } from '../../data/interviews';
import { useNotes } from '../../data/notes';
import { useSalary } from '../../data/salary';
import { useServerClock } from '../../data/serverClock';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Follows all of the account's data, so that screens open at once and offline even before their first visit. */
export function AccountSync(): null {
  useApplications();
  useSlots();
  useInterviews();
  useFeedback();
  useSalary();
  useDrafts();
  useNotes();
  useServerClock();
  useAnnouncement(useIsOffline() ? 'Offline' : undefined);
  return null;
}
