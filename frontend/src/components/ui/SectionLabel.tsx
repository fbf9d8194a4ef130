import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface SectionLabelProps {
  children: ReactNode;
  /** Muted text at the end of the row, such as "3 of 15". */
  detail?: string;
  action?: ButtonAction & { icon: IconName };
}

export function SectionLabel({ children, detail, action }: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between" wrap={!action}>
      <Text role="heading" variant="label" color="accent">
        {children}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted" align="right">
          {detail}
        </Text>
      ) : null}
      {action && <IconButton {...action} size="md" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so that it does not make the row taller.
  action: { margin: -spacing.md, marginLeft: spacing.none },
});
