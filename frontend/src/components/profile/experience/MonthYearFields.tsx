import { MONTH_NAMES } from '@rolelight/domain';
import type { ExperienceFields, ExperienceFormValues } from '@rolelight/domain';
import { useImperativeHandle, useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useIsTextLarge } from '../../../theme';
import { FormYearField } from '../../forms/FormYearField';
import { Row } from '../../ui/Row';
import { SelectField } from '../../ui/SelectField';
import { Stack } from '../../ui/Stack';
import { MonthSheet } from './MonthSheet';

const BOUNDARY_LABELS = { start: 'Start', end: 'End' };

interface MonthYearFieldsProps {
  control: Control<ExperienceFormValues, unknown, ExperienceFields>;
  boundary: keyof typeof BOUNDARY_LABELS;
}

export function MonthYearFields({ control, boundary }: MonthYearFieldsProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({ control, name: `${boundary}Month` });
  const { value: month, onChange, ref: registerControl } = field;
  const monthLabel = `${BOUNDARY_LABELS[boundary]} month`;
  const openSheet = (): void => setIsSheetVisible(true);
  // A failed submit focuses the first invalid field, which may be scrolled out of view.
  useImperativeHandle(registerControl, () => ({ focus: openSheet }));

  function selectMonth(selectedMonth: string): void {
    onChange(selectedMonth);
    setIsSheetVisible(false);
  }

  return (
    <Row gap="md" align="flex-start" wrap={isTextLarge}>
      <Stack flex={1} gap="none" style={isTextLarge && styles.fullWidth}>
        <SelectField
          label={monthLabel}
          valueText={MONTH_NAMES[Number(month) - 1] ?? ''}
          error={fieldState.error?.message}
          onPress={openSheet}
        />
        <MonthSheet
          title={monthLabel}
          month={month}
          isVisible={isSheetVisible}
          onSelect={selectMonth}
          onClose={() => setIsSheetVisible(false)}
        />
      </Stack>
      <FormYearField control={control} name={`${boundary}Year`} label={`${BOUNDARY_LABELS[boundary]} year`} />
    </Row>
  );
}

const styles = StyleSheet.create({ fullWidth: { minWidth: '100%' } });
