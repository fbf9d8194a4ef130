import { getEndTime, type TimeSpan } from '../common';
import { getSlotRefusalReason } from '../interviews';
import type { Application, Slot } from '../records';
import type { ApplicationProgress, InterviewEntry } from './applicationProgress';
import { buildInterviewSchedule } from './interviewSchedule';

export interface SlotOption {
  slot: Slot;
  isExpired: boolean;
  overlappingEntry: InterviewEntry | null;
}

export interface SlotCancellation {
  slot: Slot;
  wasAccepted: boolean;
}

/** The slots of the current round of a shortlisted application. */
export interface SlotProposal {
  application: Application;
  options: SlotOption[];
  cancellations: SlotCancellation[];
}

function hasOverlap(first: TimeSpan, second: TimeSpan): boolean {
  return first.startAt < getEndTime(second) && second.startAt < getEndTime(first);
}

export function listAcceptableSlots({ application, slots }: ApplicationProgress, now: number): Slot[] {
  return slots.filter((slot) => getSlotRefusalReason(slot, application, now) === null);
}

export function needsAnswer(progress: ApplicationProgress, now: number): boolean {
  return listAcceptableSlots(progress, now).length > 0;
}

/** A slot records no round, so a cancellation that precedes a completed interview belongs to an earlier one. */
export function listSlotCancellations({
  application,
  slots,
  interviewEntries,
}: ApplicationProgress): SlotCancellation[] {
  if (application.status !== 'shortlisted') return [];
  const interviews = interviewEntries.map(({ interview }) => interview);
  const roundStartTime = Math.max(
    ...interviews.filter(({ status }) => status === 'completed').map(({ endedAt, startAt }) => endedAt ?? startAt),
  );
  return slots
    .filter(({ status }) => status === 'cancelled')
    .flatMap((slot) => {
      const interview = interviews.find(({ slotId }) => slotId === slot.id);
      const isCurrentRound = (interview?.endedAt ?? slot.startAt) > roundStartTime;
      return isCurrentRound ? { slot, wasAccepted: interview !== undefined } : [];
    });
}

/** Proposals that need an answer come first. */
export function listSlotProposals(progressList: readonly ApplicationProgress[], now: number): SlotProposal[] {
  const { upcomingEntries } = buildInterviewSchedule(progressList, now);
  return progressList
    .filter(({ application }) => application.status === 'shortlisted')
    .sort((first, second) => Number(needsAnswer(second, now)) - Number(needsAnswer(first, now)))
    .map((progress) => ({
      application: progress.application,
      cancellations: listSlotCancellations(progress),
      options: progress.slots
        .filter(({ status }) => status === 'proposed')
        .map((slot) => ({
          slot,
          isExpired: getSlotRefusalReason(slot, progress.application, now) === 'slot-expired',
          overlappingEntry: upcomingEntries.find(({ interview }) => hasOverlap(interview, slot)) ?? null,
        })),
    }))
    .filter(({ options, cancellations }) => options.length > 0 || cancellations.length > 0);
}
