import {
  applicationSchema,
  applicationStatusSchema,
  feedbackSchema,
  IN_FILTER_MAX_VALUE_COUNT,
  interviewSchema,
  isApplicationActive,
  isInterviewPending,
  slotSchema,
  splitIntoChunks,
} from '@rolelight/domain';
import type { Application, Feedback, Interview, Slot } from '@rolelight/domain';
import { collection, query, where, type Query } from 'firebase/firestore';
import type { DataContext } from '../core/listeners';
import { buildPublishedFeedbackQuery, INTERVIEW_ID_CHUNK_SIZE } from '../feedback';
import type { KnownRecords } from './knownRecords';
import { fetchCount, fetchItems, fetchItemsIfCountDiffers } from './serverReads';

const ALERTING_SLOT_STATUSES: Slot['status'][] = ['proposed', 'cancelled'];
// Firestore limits the product of the lengths of a query's `in` filters.
const APPLICATION_ID_CHUNK_SIZE = IN_FILTER_MAX_VALUE_COUNT / ALERTING_SLOT_STATUSES.length;

interface AlertRecords extends KnownRecords {
  slots: Slot[];
  /** Includes the applications with status `interested`, which `applications` omits. */
  activeApplicationCount: number;
}

function buildApplicationQuery({ firestore, uid }: DataContext, statuses: Application['status'][]): Query {
  return query(collection(firestore, 'applications'), where('profileId', '==', uid), where('status', 'in', statuses));
}

function buildInterviewQuery({ firestore, uid }: DataContext, statuses: Interview['status'][]): Query {
  return query(collection(firestore, 'interviews'), where('profileId', '==', uid), where('status', 'in', statuses));
}

/** An item of a later list replaces the earlier one with its id. */
function mergeItems<Item extends { id: string }>(...lists: Item[][]): Item[] {
  return [...new Map(lists.flat().map((item) => [item.id, item])).values()];
}

async function fetchApplications(context: DataContext, knownApplications: Application[]): Promise<Application[]> {
  const inProgressQuery = buildApplicationQuery(context, ['shortlisted', 'interview_scheduled', 'offered']);
  const inProgress = await fetchItems(context, inProgressQuery, applicationSchema);

  const inactiveQuery = buildApplicationQuery(context, ['rejected', 'withdrawn']);
  const knownInactive = knownApplications.filter((application) => !isApplicationActive(application));
  const inactive = await fetchItemsIfCountDiffers(context, inactiveQuery, applicationSchema, knownInactive);

  // An application that has left this status is in one of the two lists above.
  const interviewedQuery = buildApplicationQuery(context, ['interviewed']);
  const knownInterviewed = mergeItems(knownApplications, inProgress, inactive).filter(
    ({ status }) => status === 'interviewed',
  );
  const interviewed = await fetchItemsIfCountDiffers(context, interviewedQuery, applicationSchema, knownInterviewed);

  return mergeItems(inProgress, inactive, interviewed);
}

async function fetchInterviews(context: DataContext, knownInterviews: Interview[]): Promise<Interview[]> {
  // In this order, an interview that ends between the two reads is in both lists instead of neither.
  const pending = await fetchItems(context, buildInterviewQuery(context, ['scheduled', 'live']), interviewSchema);

  const endedQuery = buildInterviewQuery(context, ['completed', 'no_show', 'cancelled']);
  const knownEnded = knownInterviews.filter((interview) => !isInterviewPending(interview));
  return mergeItems(pending, await fetchItemsIfCountDiffers(context, endedQuery, interviewSchema, knownEnded));
}

async function fetchSlots(context: DataContext, applications: Application[]): Promise<Slot[]> {
  const applicationIds = applications.filter(isApplicationActive).map(({ id }) => id);
  const reads = splitIntoChunks(applicationIds, APPLICATION_ID_CHUNK_SIZE).map((chunkIds) => {
    const filters = [where('applicationId', 'in', chunkIds), where('status', 'in', ALERTING_SLOT_STATUSES)];
    return fetchItems(context, query(collection(context.firestore, 'slots'), ...filters), slotSchema);
  });
  return (await Promise.all(reads)).flat();
}

async function fetchFeedback(
  context: DataContext,
  interviews: Interview[],
  knownFeedback: Feedback[],
): Promise<Feedback[]> {
  const interviewIds = interviews.map(({ id }) => id);
  const reads = splitIntoChunks(interviewIds, INTERVIEW_ID_CHUNK_SIZE).map((chunkIds) => {
    const feedbackQuery = buildPublishedFeedbackQuery(context, chunkIds);
    const knownInChunk = knownFeedback.filter(({ interviewId }) => chunkIds.includes(interviewId));
    return fetchItemsIfCountDiffers(context, feedbackQuery, feedbackSchema, knownInChunk);
  });
  return (await Promise.all(reads)).flat();
}

/** Fetches the records that can produce an alert or a reminder. Lists that only grow are counted first. */
export async function fetchAlertRecords(context: DataContext, knownRecords: KnownRecords): Promise<AlertRecords> {
  const activeStatuses = applicationStatusSchema.options.filter((status) => isApplicationActive({ status }));
  // First, because a count rejects at once without a connection, while a listener waits for its timeout.
  const activeApplicationCount = await fetchCount(buildApplicationQuery(context, activeStatuses));
  const [applications, interviews] = await Promise.all([
    fetchApplications(context, knownRecords.applications),
    fetchInterviews(context, knownRecords.interviews),
  ]);
  const [slots, feedbackList] = await Promise.all([
    fetchSlots(context, applications),
    fetchFeedback(context, interviews, knownRecords.feedbackList),
  ]);
  return { applications, slots, interviews, feedbackList, activeApplicationCount };
}
