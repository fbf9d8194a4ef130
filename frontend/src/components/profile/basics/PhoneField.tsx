import { BASICS_LABELS, formatPhoneNumber, getPhoneCountryCode, parsePhoneNumber } from '@rolelight/domain';
import type { Basics, BasicsFormValues } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import type { NextKeyProps } from '../../forms/useDraftForm';
import { FormTextField } from '../../ui/FormTextField';
import { CountryCodeButton } from './CountryCodeButton';

interface PhoneFieldProps extends NextKeyProps {
  control: Control<BasicsFormValues, unknown, Basics>;
}

export function PhoneField({ control, ...nextKeyProps }: PhoneFieldProps): ReactElement {
  const { value: chosenCountryCode, onChange } = useController({ control, name: 'phoneCountryCode' }).field;
  const phoneNumber = parsePhoneNumber(useWatch({ control, name: 'phone' }), chosenCountryCode);
  // A number typed with its own calling code overrides the chosen country.
  const countryCode = getPhoneCountryCode(phoneNumber ?? '') ?? chosenCountryCode;
  return (
    <FormTextField
      control={control}
      name="phone"
      label={BASICS_LABELS.phone}
      hint={phoneNumber ? `Companies will see ${formatPhoneNumber(phoneNumber)}` : undefined}
      leading={<CountryCodeButton countryCode={countryCode} onChange={onChange} />}
      keyboardType="phone-pad"
      autoComplete="tel"
      {...nextKeyProps}
    />
  );
}
