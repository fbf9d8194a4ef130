import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ApplicationHeading } from '../applications/ApplicationHeading';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReschedulingNotice } from './ReschedulingNotice';
import { SlotPicker, type SlotPickerProps } from './SlotPicker';

interface SlotProposalCardProps extends SlotPickerProps {
  showsJob?: boolean;
}

export function SlotProposalCard({ proposal, now, onBooked, showsJob = false }: SlotProposalCardProps): ReactElement {
  const navigation = useNavigation();
  const { application, options, cancellations } = proposal;
  const hasAcceptableSlot = options.some(({ isExpired }) => !isExpired);
  return (
    <Card>
      <SectionLabel>{hasAcceptableSlot ? 'Choose a time' : 'Waiting for new times'}</SectionLabel>
      {showsJob && (
        <Touchable onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}>
          <ApplicationHeading application={application} hasChevron />
        </Touchable>
      )}
      {cancellations.length > 0 && <ReschedulingNotice cancellations={cancellations} now={now} />}
      {/* The key resets the selection when a list recycles this card for another application. */}
      {hasAcceptableSlot && <SlotPicker key={application.id} proposal={proposal} now={now} onBooked={onBooked} />}
      {!hasAcceptableSlot && options.length > 0 && (
        <Text color="textMuted">
          The proposed times have passed. If the company proposes new ones, they appear here.
        </Text>
      )}
    </Card>
  );
}
