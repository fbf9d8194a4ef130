import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, useIsTextLarge } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Ends a row that has `onPress`. Pass null for an action that opens nothing. */
  accessoryIcon?: IconName | null;
  isDestructive?: boolean;
  disabled?: boolean;
  role?: 'button' | 'link';
  'aria-label'?: string;
}

/** Has no padding of its own: the Card or Sheet around it spaces the rows. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  accessoryIcon = 'chevron-forward',
  isDestructive = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const row = (
    <Row gap="md" style={styles.row}>
      {icon && !isTextLarge && <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <RowText title={title} subtitle={subtitle} titleColor={isDestructive ? 'danger' : 'text'} trailing={trailing} />
      {onPress && accessoryIcon && <Icon name={accessoryIcon} color="textMuted" />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable onPress={onPress} {...touchableProps}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
