import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../ui/Row';

/** Two buttons share the width equally, and stack when their labels need more room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <Row wrap>{Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}</Row>;
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' } });
