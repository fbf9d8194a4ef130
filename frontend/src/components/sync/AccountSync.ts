import { useApplications } from '../../data/applications';
import { useIsOffline } from '../../data/core/useConnection';
import { useDerivedProfileFieldSync } from '../../data/derivedProfileFields';
import { useDrafts } from '../../data/drafts';
import { useFeedback } from '../../data/feedback';
import { useInterviews, useSlots } from '../../data/interviews';
import { useMediaDeletions } from '../../data/introVideo/mediaDeletions';
import { useIntroVideo } from '../../data/introVideo/useIntroVideo';
import { useCatalogue } from '../../data/jobs/catalogue';
import { useJobMarks } from '../../data/jobs/jobMarks';
import { useNotes } from '../../data/notes';
import { useSalary } from '../../data/salary';
import { useServerClock } from '../../data/serverClock';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Follows all of the account's data, so that screens open at once and offline even before their first visit. */
export function AccountSync(): null {
  useCatalogue();
  useJobMarks();
  useApplications();
  useSlots();
  useInterviews();
  useFeedback();
  useSalary();
  useDrafts();
  useNotes();
  // An upload that ends on another screen needs the current video, in order to replace it.
  useIntroVideo();
  useMediaDeletions();
  useServerClock();
  useDerivedProfileFieldSync();
  useAnnouncement(useIsOffline() ? 'Offline' : undefined);
  return null;
}
