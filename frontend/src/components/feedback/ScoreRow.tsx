import { MAX_RATING } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Row';
import { SegmentedBar } from '../ui/SegmentedBar';
import { Text } from '../ui/Text';

export function ScoreRow({ title, score }: { title: string; score: number }): ReactElement {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${title}: ${score} out of ${MAX_RATING}`}
      gap="xs"
      justify="space-between"
      wrap
    >
      <Text variant="bodyStrong">{title}</Text>
      <Row>
        <SegmentedBar variant="rating" segmentCount={MAX_RATING} filledCount={score} style={styles.bar} />
        <Text variant="bodyStrong" style={styles.score}>{`${score}/${MAX_RATING}`}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: 88 }, score: { fontVariant: ['tabular-nums'] } });
