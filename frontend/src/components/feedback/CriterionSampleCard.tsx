import { useNavigation } from '@react-navigation/native';
import type { CriterionSample } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { formatWeekdayDate } from '../../formatting/dates';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ScoreRow } from './ScoreRow';

export function CriterionSampleCard({ sample, now }: { sample: CriterionSample; now: number }): ReactElement {
  const navigation = useNavigation();
  const { application, interviewAt, feedbackId, score, note } = sample;
  return (
    <Card gap="xs" onPress={() => navigation.navigate('FeedbackDetail', { feedbackId })}>
      <ScoreRow title={application.companyName} score={score} />
      <Text
        variant="caption"
        color="textMuted"
      >{`${application.jobTitle} · ${formatWeekdayDate(interviewAt, now)}`}</Text>
      {note ? <Text>{note}</Text> : null}
    </Card>
  );
}
