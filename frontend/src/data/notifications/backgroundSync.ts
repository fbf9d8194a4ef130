import { joinApplicationRecords, SECOND_MS } from '@rolelight/domain';
import { restartFirestoreNetwork } from '../../services/core/restartFirestoreNetwork';
import type { Services } from '../../services/types';
import { applicationsResource } from '../applications';
import { openAccountStorage } from '../core/accountStorage';
import type { DataContext } from '../core/listeners';
import { applyEdit, type Resource } from '../core/resource';
import { feedbackResource } from '../feedback';
import { interviewsResource, slotsResource } from '../interviews';
import type { Edit } from '../queue/edit';
import { QUEUE_STORAGE_KEY } from '../queue/editQueue';
import { queueStateSchema } from '../queue/queueState';
import { readClockOffset } from '../serverClock';
import { DEFAULT_NOTIFICATION_SETTINGS, notificationSettingsResource } from './settings';
import { syncNotifications } from './syncNotifications';

const FETCH_TIMEOUT_MS = 20 * SECOND_MS;

/** Returns the server's value with `pendingEdits` applied, or undefined when the server does not answer in time. */
function fetchResource<Value>(
  resource: Resource<Value>,
  context: DataContext,
  pendingEdits: Edit[],
): Promise<Value | undefined> {
  let timer: ReturnType<typeof setTimeout>;
  let unsubscribe: () => void;
  return new Promise<Value | undefined>((resolve, reject) => {
    timer = setTimeout(() => resolve(undefined), FETCH_TIMEOUT_MS);
    unsubscribe = resource.createListener(context)((serverValue) => {
      resolve(pendingEdits.reduce((value, edit) => applyEdit(resource, value, edit, context.uid), serverValue));
    }, reject);
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

async function syncFromServer(services: Services): Promise<void> {
  const { auth, firestore } = services.firebase;
  await auth.authStateReady();
  const uid = auth.currentUser?.uid;
  if (!uid) return;

  // A suspended app keeps listeners whose stream has ended, and Firestore would answer from their last snapshots.
  await restartFirestoreNetwork(firestore);

  const storage = await openAccountStorage(services, uid);
  const context = { uid, firestore, crashReporter: services.crashReporter };
  const pendingEdits = storage.read(QUEUE_STORAGE_KEY, queueStateSchema)?.pendingEdits ?? [];
  const [applications, slots, interviews, feedbackList, settings] = await Promise.all([
    fetchResource(applicationsResource, context, pendingEdits),
    fetchResource(slotsResource, context, pendingEdits),
    fetchResource(interviewsResource, context, pendingEdits),
    fetchResource(feedbackResource, context, pendingEdits),
    fetchResource(notificationSettingsResource, context, pendingEdits),
  ]);
  const isComplete = applications && slots && interviews && feedbackList && settings !== undefined;
  if (!isComplete || auth.currentUser?.uid !== uid) return;

  const clockOffsetMs = readClockOffset(storage);
  await syncNotifications(services, {
    uid,
    progressList: joinApplicationRecords({ applications, slots, interviews, feedbackList }),
    settings: settings ?? DEFAULT_NOTIFICATION_SETTINGS,
    getServerTime: () => services.getCurrentTime() + clockOffsetMs,
  });
}

/** Call at module scope in the entry point. */
export function defineNotificationTask(services: Services): void {
  services.backgroundTask.define(() => syncFromServer(services));
}
