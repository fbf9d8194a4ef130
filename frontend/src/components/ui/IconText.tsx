import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorRole;
  numberOfLines?: number;
}

/** A short fact with its icon, such as a city or a work mode. */
export function IconText({ icon, text, color = 'textMuted', numberOfLines }: IconTextProps): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={icon} size="sm" color={color} />
      <Text variant="caption" color={color} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, maxWidth: '100%' } });
