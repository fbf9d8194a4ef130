import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing, useIsTextLarge, useTheme, type Tone } from '../../theme';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ICONS_BY_TONE: Record<Tone, IconName> = {
  accent: 'sparkles',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  /** Moves under the message when the text is large. */
  trailing?: ReactNode;
  /** `strip` runs from edge to edge under the header. */
  variant?: 'card' | 'strip';
  /** Whether screen readers read it when it appears or changes. The default is true for the danger tone. */
  isAnnounced?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = ICONS_BY_TONE[tone],
  action,
  trailing,
  variant = 'card',
  isAnnounced = tone === 'danger',
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const announcement = title ? `${title}. ${message}` : message;
  useAnnouncement(isAnnounced ? announcement : undefined);
  return (
    <Row style={[styles[variant], { backgroundColor: colors[`${tone}Fill`] }]}>
      <Row flex={1} align="flex-start">
        <Icon name={icon} size={variant === 'strip' ? 'sm' : 'md'} color={tone} />
        <Stack flex={1} gap="none">
          <Stack accessible role={isAnnounced ? 'alert' : undefined} gap="xxs">
            {title ? (
              <Text variant="fieldLabel" color={tone}>
                {title}
              </Text>
            ) : null}
            <Text variant={title || variant === 'strip' ? 'caption' : 'fieldLabel'} color={tone}>
              {message}
            </Text>
          </Stack>
          {action && (
            <Touchable onPress={action.onPress} style={styles.action}>
              <Text variant="fieldLabel" color={tone} style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          )}
          {isTextLarge && <Row>{trailing}</Row>}
        </Stack>
      </Row>
      {!isTextLarge && trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.control },
  strip: { minHeight: sizes.chip, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
