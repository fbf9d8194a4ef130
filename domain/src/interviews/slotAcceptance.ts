import type { Application, Slot } from '../records';

export type SlotRefusalReason = 'slot-unavailable' | 'slot-expired' | 'application-not-shortlisted';

/** Returns null when the candidate can accept `slot`. */
export function getSlotRefusalReason(
  slot: Pick<Slot, 'status' | 'startAt'>,
  application: Pick<Application, 'status'>,
  now: number,
): SlotRefusalReason | null {
  if (slot.status !== 'proposed') return 'slot-unavailable';
  if (application.status !== 'shortlisted') return 'application-not-shortlisted';
  return now > slot.startAt ? 'slot-expired' : null;
}
