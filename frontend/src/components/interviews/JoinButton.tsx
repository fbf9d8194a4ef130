import { useNavigation } from '@react-navigation/native';
import type { Interview } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useJoinCountdownLabel } from '../room/useJoinCountdownLabel';
import { Button } from '../ui/Button';

/** Holds the countdown's state, so a tick re-renders this button only. */
export function JoinButton({ interview }: { interview: Interview }): ReactElement {
  const navigation = useNavigation();
  const countdownLabel = useJoinCountdownLabel(interview);
  return (
    <Button
      icon="videocam"
      label={countdownLabel || 'Join interview'}
      disabled={countdownLabel !== ''}
      onPress={() => navigation.navigate('InterviewRoom', { interviewId: interview.id })}
    />
  );
}
