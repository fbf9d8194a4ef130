import { listCurrencies } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { OptionPickerSheet } from '../../forms/OptionPickerSheet';
import type { PickerOption } from '../../forms/OptionPickerSheet';
import { SelectField } from '../../ui/SelectField';
import type { PreferencesControl } from './control';

function listCurrencyOptions(): PickerOption[] {
  return listCurrencies().map(({ code, name, symbol }) => ({
    value: code,
    label: name,
    detail: code,
    keywords: [symbol],
  }));
}

export function CurrencyField({ control }: { control: PreferencesControl }): ReactElement {
  const [options] = useState(listCurrencyOptions);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { field, fieldState } = useController({ control, name: 'salaryCurrency' });
  const { value: currency, onChange } = field;
  const selectedOption = options.find((option) => option.value === currency);
  return (
    <>
      <SelectField
        label="Currency"
        valueText={selectedOption ? `${selectedOption.label} (${currency})` : currency}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPickerSheet
        title="Currency"
        searchLabel="Search currencies"
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        listOptions={() => options}
        selectedValue={currency}
        onSelect={onChange}
      />
    </>
  );
}
