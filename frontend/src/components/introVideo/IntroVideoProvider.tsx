import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { IntroVideoContext } from '../../contexts/IntroVideoContext';
import { useServices } from '../../contexts/ServicesContext';
import { createVideoRecords } from '../../data/introVideo/videoRecords';
import { createIntroVideoWorkflow } from '../../data/introVideo/workflow';
import { useToast } from '../ui/ToastProvider';

const TOAST_BY_STATUS = {
  ready: { message: 'Your intro video is on your profile', tone: 'success' },
  failed: { message: "Your intro video wasn't uploaded. Open Profile to see why.", tone: 'danger' },
} as const;

/** Mount it once per account, above the navigator. */
export function IntroVideoProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const account = useAccount();
  const { showToast } = useToast();
  const [workflow] = useState(() =>
    createIntroVideoWorkflow(services, {
      uid: account.uid,
      storage: account.storage,
      connectionStore: account.connection.store,
      records: createVideoRecords(account),
      notifyCandidate: (status) => showToast(TOAST_BY_STATUS[status]),
    }),
  );

  useEffect(() => {
    void workflow.recoverUpload();
    void workflow.restorePendingClip();
    return workflow.abortAttempt;
  }, [workflow]);

  return <IntroVideoContext value={workflow}>{children}</IntroVideoContext>;
}
