import type { InterviewEntry, SlotOption, SlotProposal } from '@rolelight/domain';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../data/core/useConnection';
import type { InterviewBooking } from '../../formatting/calendarEvent';
import { formatDateTime, formatTimeRange } from '../../formatting/dates';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Stack } from '../ui/Stack';
import { SlotOptionRow } from './SlotOptionRow';
import { OFFLINE_ANSWER_MESSAGE, useSlotAnswers } from './useSlotAnswers';

export interface SlotPickerProps {
  proposal: SlotProposal;
  now: number;
  onBooked: (booking: InterviewBooking) => void;
}

function getDefaultSlotId(options: SlotOption[]): string | undefined {
  return options.find(({ isExpired, overlappingEntry }) => !isExpired && !overlappingEntry)?.slot.id;
}

function formatOverlapWarning({ application, interview }: InterviewEntry): string {
  return `This overlaps your interview with ${application.companyName}, ${formatTimeRange(interview)}.`;
}

export function SlotPicker({ proposal: { application, options }, now, onBooked }: SlotPickerProps): ReactElement {
  const isOffline = useIsOffline();
  const { acceptSlot, declineSlot, isAccepting, isDeclining } = useSlotAnswers(application, onBooked);
  // The selection never moves on its own, so a slot that disappears cannot redirect a tap to another one.
  const [selectedSlotId, setSelectedSlotId] = useState(getDefaultSlotId(options));
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);
  const selection = options.find(({ slot, isExpired }) => slot.id === selectedSlotId && !isExpired);
  const canAnswer = selection !== undefined && !isOffline;

  function confirmDecline(): void {
    setIsConfirmingDecline(false);
    if (selection) void declineSlot(selection.slot);
  }

  return (
    <>
      <Stack role="radiogroup" aria-label="Proposed times" gap="sm">
        {options.map((option) => (
          <SlotOptionRow
            key={option.slot.id}
            option={option}
            isSelected={option === selection}
            onSelect={() => setSelectedSlotId(option.slot.id)}
            now={now}
          />
        ))}
      </Stack>
      {selection?.overlappingEntry && (
        <Banner tone="warning" message={formatOverlapWarning(selection.overlappingEntry)} isAnnounced />
      )}
      {isOffline && <Banner tone="neutral" icon="cloud-offline-outline" message={OFFLINE_ANSWER_MESSAGE} />}
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          disabled={!canAnswer || isAccepting}
          isLoading={isDeclining}
          onPress={() => setIsConfirmingDecline(true)}
        />
        <Button
          label="Accept"
          disabled={!canAnswer || isDeclining}
          isLoading={isAccepting}
          onPress={() => selection && acceptSlot(selection.slot)}
        />
      </ButtonRow>
      <ConfirmSheet
        isVisible={isConfirmingDecline}
        title="Decline this time?"
        message={`${selection ? formatDateTime(selection.slot.startAt, now) : 'This time'} will no longer be available to you. Your application stays on the shortlist.`}
        confirmLabel="Decline this time"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={confirmDecline}
        onClose={() => setIsConfirmingDecline(false)}
      />
    </>
  );
}
