import { MONTH_NAMES } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { createThemedStyles, radius, sizes } from '../../../theme';
import type { SheetVisibility } from '../../forms/FormSheet';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface MonthSheetProps extends SheetVisibility {
  title: string;
  /** `1` to `12`, or empty. */
  month: string;
  onSelect: (month: string) => void;
}

export function MonthSheet({ month, onSelect, ...sheetProps }: MonthSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet {...sheetProps}>
      <Row wrap role="radiogroup" aria-label={sheetProps.title}>
        {MONTH_NAMES.map((name, index) => {
          const isSelected = month === String(index + 1);
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(String(index + 1))}
              style={[styles.cell, isSelected && styles.selected]}
            >
              <Text variant="button" color={isSelected ? 'onProgress' : 'text'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderRadius: radius.control,
    backgroundColor: colors.neutralFill,
  },
  selected: { backgroundColor: colors.progress },
}));
