import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Introduces the cards that follow it. */
export function ListHeading({ title, description }: { title: string; description?: string }): ReactElement {
  return (
    <Stack gap="xxs" style={styles.heading}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs } });
