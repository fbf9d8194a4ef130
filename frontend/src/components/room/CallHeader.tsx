import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTickingValue } from '../../data/core/useTickingValue';
import { formatDuration } from '../../formatting/dates';
import { maxFontScales, radius, roomColors, spacing } from '../../theme';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

function ElapsedTime({ connectedAt }: { connectedAt: number }): ReactElement {
  const { getCurrentTime } = useServices();
  const duration = useTickingValue(() => formatDuration(getCurrentTime() - connectedAt));
  return (
    <View accessible role="timer" aria-label={`Elapsed time ${duration}`} style={styles.timer}>
      <Text variant="captionStrong" maxFontSizeMultiplier={maxFontScales.heading} style={styles.digits}>
        {duration}
      </Text>
    </View>
  );
}

interface CallHeaderProps {
  title: string;
  subtitle: string;
  connectedAt: number | null;
}

export function CallHeader({ title, subtitle, connectedAt }: CallHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <Stack flex={1} gap="none">
        <Text role="heading" variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.title}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.heading}>
          {subtitle}
        </Text>
      </Stack>
      {connectedAt !== null && <ElapsedTime connectedAt={connectedAt} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
    backgroundColor: roomColors.panel,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
