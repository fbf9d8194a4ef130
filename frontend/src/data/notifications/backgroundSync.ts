import { isApplicationActive, joinApplicationRecords } from '@rolelight/domain';
import { restartFirestoreNetwork } from '../../services/core/restartFirestoreNetwork';
import type { Services } from '../../services/types';
import { applicationsResource } from '../applications';
import { openAccountStorage } from '../core/accountStorage';
import { applyEdit, type Resource } from '../core/resource';
import type { Edit } from '../queue/edit';
import { QUEUE_STORAGE_KEY } from '../queue/editQueue';
import { queueStateSchema } from '../queue/queueState';
import { readClockOffset } from '../serverClock';
import { emitBackgroundCheckStart } from './backgroundCheckEvents';
import { fetchAlertRecords } from './fetchAlertRecords';
import { readKnownRecords, writeKnownRecords } from './knownRecords';
import { fetchFirstValue, isUnreachableError } from './serverReads';
import { DEFAULT_NOTIFICATION_SETTINGS, notificationSettingsResource } from './settings';
import { syncNotifications } from './syncNotifications';

function applyEdits<Value>(resource: Resource<Value>, serverValue: Value, edits: Edit[], uid: string): Value {
  return edits.reduce((value, edit) => applyEdit(resource, value, edit, uid), serverValue);
}

async function syncFromServer(services: Services): Promise<void> {
  emitBackgroundCheckStart();
  const { auth, firestore } = services.firebase;
  await auth.authStateReady();
  const uid = auth.currentUser?.uid;
  if (!uid) return;

  // A suspended app keeps listeners whose stream has ended, and Firestore would answer from their last snapshots.
  await restartFirestoreNetwork(firestore);

  const storage = await openAccountStorage(services, uid);
  const context = { uid, firestore, crashReporter: services.crashReporter };
  const records = await fetchAlertRecords(context, await readKnownRecords(services.storage, uid));
  const serverSettings = await fetchFirstValue(notificationSettingsResource.createListener(context));
  if (auth.currentUser?.uid !== uid) return;

  const pendingEdits = storage.read(QUEUE_STORAGE_KEY, queueStateSchema)?.pendingEdits ?? [];
  const applications = applyEdits(applicationsResource, records.applications, pendingEdits, uid);
  const settings = applyEdits(notificationSettingsResource, serverSettings, pendingEdits, uid);
  // No notification shows a criterion score.
  const feedbackList = records.feedbackList.map((feedback) => ({ ...feedback, scores: [] }));
  const clockOffsetMs = readClockOffset(storage);
  const input = {
    uid,
    progressList: joinApplicationRecords({ ...records, applications, feedbackList }),
    settings: settings ?? DEFAULT_NOTIFICATION_SETTINGS,
    getServerTime: () => services.getCurrentTime() + clockOffsetMs,
    hasActiveApplication: records.activeApplicationCount > 0 || applications.some(isApplicationActive),
  };
  await Promise.all([
    syncNotifications(services, input),
    writeKnownRecords(services.storage, uid, records).catch(services.crashReporter.reportError),
  ]);
}

/** The handler of the background task. Rejects after reporting any failure other than an unreachable server. */
export async function runBackgroundCheck(services: Services): Promise<void> {
  try {
    await syncFromServer(services);
  } catch (error) {
    if (isUnreachableError(error)) return;
    services.crashReporter.reportError(error);
    throw error;
  }
}
