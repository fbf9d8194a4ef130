import { parseSalaryAmount } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { formatSalaryAmount } from '../../../formatting/salary';
import type { NextKeyProps } from '../../forms/useDraftForm';
import { FormTextField } from '../../ui/FormTextField';
import type { PreferencesControl } from './control';

interface SalaryFieldProps extends NextKeyProps {
  control: PreferencesControl;
  name: 'currentSalary' | 'expectedSalary';
  label: string;
}

/** Shows the parsed amount back, because `85.000` and `85,000` mean different things in different countries. */
export function SalaryField({ control, name, ...fieldProps }: SalaryFieldProps): ReactElement {
  const [text, currency] = useWatch({ control, name: [name, 'salaryCurrency'] });
  const amount = parseSalaryAmount(text);
  return (
    <FormTextField
      {...fieldProps}
      control={control}
      name={name}
      hint={amount === null ? 'Per year, such as 85,000 or 85k' : `${formatSalaryAmount(amount, currency)} per year`}
      // A number pad has no "k". This is iOS's full keyboard opened on its digits; Android shows its default.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
