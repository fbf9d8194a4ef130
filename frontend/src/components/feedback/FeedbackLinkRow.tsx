import { useNavigation } from '@react-navigation/native';
import { MAX_RATING, type Feedback } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { ListRow } from '../ui/ListRow';

export function FeedbackLinkRow({ feedback }: { feedback: Feedback }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="star-outline"
      title="Read feedback"
      subtitle={`${feedback.overallRating} out of ${MAX_RATING} overall`}
      onPress={() => navigation.navigate('FeedbackDetail', { feedbackId: feedback.id })}
    />
  );
}
