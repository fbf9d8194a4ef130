import { interviewSchema, isInterviewPending, type Interview } from '@rolelight/domain';
import { EmptyState } from '@rolelight/frontend/src/components/ui/EmptyState';
import { Screen } from '@rolelight/frontend/src/components/ui/Screen';
import { UiProviders } from '@rolelight/frontend/src/components/ui/UiProviders';
import { useHideHomeSnapshot } from '@rolelight/frontend/src/contexts/LaunchContext';
import { ServicesContext } from '@rolelight/frontend/src/contexts/ServicesContext';
import type { FirebaseClients } from '@rolelight/frontend/src/services/core/types';
import type { Services } from '@rolelight/frontend/src/services/types';
import { collection, getDocs, query, where } from 'firebase/firestore';
import { useEffect, useState, type ReactElement } from 'react';
import { InterviewerRoom } from './InterviewerRoom';

async function loadNextInterview({ auth, firestore }: FirebaseClients): Promise<Interview> {
  await auth.authStateReady();
  const companyId = (await auth.currentUser?.getIdTokenResult())?.claims.companyId;
  if (typeof companyId !== 'string')
    throw new Error('Open the address that `npm run employer -- interviewer-link APPLICATION` prints.');
  const { docs } = await getDocs(query(collection(firestore, 'interviews'), where('companyId', '==', companyId)));
  const [nextInterview] = docs
    .map((document) => interviewSchema.parse({ ...document.data(), id: document.id }))
    .filter(isInterviewPending)
    .sort((first, second) => first.startAt - second.startAt);
  if (!nextInterview) throw new Error(`Company ${companyId} has no scheduled interview.`);
  return nextInterview;
}

/** The employer console's side of a call: joins the signed-in company's next interview. */
export function InterviewerPage({ services }: { services: Services }): ReactElement {
  const [interview, setInterview] = useState<Interview>();
  const [error, setError] = useState<Error>();
  useHideHomeSnapshot();
  useEffect(() => {
    loadNextInterview(services.firebase).then(setInterview, setError);
  }, [services]);

  return (
    <ServicesContext value={services}>
      <UiProviders>
        {interview && <InterviewerRoom interview={interview} />}
        {error && (
          <Screen title="Interviewer">
            <EmptyState illustration="interviews" title="No interview to join" message={error.message} />
          </Screen>
        )}
      </UiProviders>
    </ServicesContext>
  );
}
