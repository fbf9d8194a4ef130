import { useNavigation } from '@react-navigation/native';
import { getJoinWindow, getJoinWindowState, type Interview } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useTickingValue } from '../../data/core/useTickingValue';
import { useServerClock } from '../../data/serverClock';
import { formatCountdown } from '../../formatting/dates';
import { Button } from '../ui/Button';

/** Holds the countdown's state, so a tick re-renders this button only. */
export function JoinButton({ interview }: { interview: Interview }): ReactElement {
  const navigation = useNavigation();
  const getServerTime = useServerClock();
  const windowState = useTickingValue(() => getJoinWindowState(interview, getServerTime()));
  const countdown = useTickingValue(() => formatCountdown(getJoinWindow(interview).opensAt - getServerTime()));
  return (
    <Button
      icon="videocam"
      label={windowState === 'not-open' ? `Join opens in ${countdown}` : 'Join interview'}
      disabled={windowState !== 'open'}
      onPress={() => navigation.navigate('InterviewRoom', { interviewId: interview.id })}
    />
  );
}
