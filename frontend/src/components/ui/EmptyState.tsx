import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction & { isLoading?: boolean };
  secondaryAction?: ButtonAction;
}

/** A card that centres itself in the free height of its parent. */
export function EmptyState({ illustration, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.area}>
      <Card gap="lg" style={styles.card}>
        <Illustration name={illustration} />
        <Stack gap="sm">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
        {action && <Button {...action} />}
        {secondaryAction && (
          <Button {...secondaryAction} variant="ghost" size="compact" style={styles.secondaryAction} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
  card: { padding: spacing.xxl },
  secondaryAction: { marginVertical: -spacing.sm },
});
