import { acceptSlotContract, declineSlotContract, type Application, type Slot } from '@rolelight/domain';
import { useCallable } from '../../data/core/useCallable';
import type { InterviewBooking } from '../../formatting/calendarEvent';
import type { CallableError } from '../../services/core/callFunction';
import { playSuccessHaptic } from '../ui/haptics';
import { useToast } from '../ui/ToastProvider';

export const OFFLINE_ANSWER_MESSAGE = 'You need a connection to accept or decline a time.';

const MESSAGES_BY_REASON: Record<string, string> = {
  offline: OFFLINE_ANSWER_MESSAGE,
  'slot-not-found': 'This time is no longer available.',
  'slot-unavailable': 'This time is no longer available.',
  'slot-expired': 'This time has already passed.',
  'application-not-shortlisted': 'This application is no longer waiting for a time.',
};

interface SlotAnswers {
  acceptSlot: (slot: Slot) => Promise<void>;
  declineSlot: (slot: Slot) => Promise<void>;
  isAccepting: boolean;
  isDeclining: boolean;
}

/** The snapshot can unmount the caller before the function responds, and `mutate` would then skip its callbacks. */
export function useSlotAnswers(application: Application, onBooked: (booking: InterviewBooking) => void): SlotAnswers {
  const { showToast } = useToast();
  const acceptCall = useCallable(acceptSlotContract);
  const declineCall = useCallable(declineSlotContract);

  function showFailure({ reason }: CallableError): void {
    showToast({ tone: 'danger', message: MESSAGES_BY_REASON[reason] ?? "Your answer wasn't sent. Try again." });
  }

  function confirmBooking({ startAt, durationMin }: Slot, interviewId: string): void {
    playSuccessHaptic();
    onBooked({ application, interview: { id: interviewId, startAt, durationMin } });
  }

  return {
    acceptSlot: (slot) =>
      acceptCall
        .mutateAsync({ slotId: slot.id })
        .then(({ interviewId }) => confirmBooking(slot, interviewId), showFailure),
    declineSlot: (slot) =>
      declineCall.mutateAsync({ slotId: slot.id }).then(() => showToast({ message: 'Time declined' }), showFailure),
    isAccepting: acceptCall.isPending,
    isDeclining: declineCall.isPending,
  };
}
