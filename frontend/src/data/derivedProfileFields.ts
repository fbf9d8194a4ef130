import { calculateCompleteness, getTotalExperienceMonths } from '@rolelight/domain';
import { useEffect, useRef } from 'react';
import { useProfile, useProfileEditor } from './profile';
import { useEditQueueState } from './queue/useEditQueue';
import { useServerClock } from './serverClock';

/** The app derives `completeness` and `totalExperienceMonths` on read. This keeps the copies that companies read. */
export function useDerivedProfileFieldSync(): void {
  const getServerTime = useServerClock();
  const editor = useProfileEditor();
  const { data: profile } = useProfile();
  const isQueueEmpty = useEditQueueState(({ pendingEdits }) => pendingEdits.length === 0);
  const lastWrittenJson = useRef('');

  useEffect(() => {
    if (!profile || !isQueueEmpty) return;
    const fields = {
      completeness: calculateCompleteness(profile),
      totalExperienceMonths: getTotalExperienceMonths(profile, getServerTime()),
    };
    const isStored =
      fields.completeness === profile.completeness && fields.totalExperienceMonths === profile.totalExperienceMonths;
    // Writing the same values only once prevents a loop with a refusal or with a device that derives others.
    if (isStored || JSON.stringify(fields) === lastWrittenJson.current) return;
    lastWrittenJson.current = JSON.stringify(fields);
    void editor.saveBackgroundFields(fields);
  }, [editor, getServerTime, isQueueEmpty, profile]);
}
