import { getCallingCode, listCountries } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { borderWidths, createThemedStyles, spacing } from '../../../theme';
import { OptionPickerSheet } from '../../forms/OptionPickerSheet';
import type { PickerOption } from '../../forms/OptionPickerSheet';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

function listCountryOptions(): PickerOption[] {
  return listCountries().map(({ code, name, alternativeNames, callingCode }) => ({
    value: code,
    label: name,
    detail: `+${callingCode}`,
    keywords: [code, callingCode, ...alternativeNames],
  }));
}

interface CountryCodeButtonProps {
  countryCode: string;
  onChange: (countryCode: string) => void;
}

export function CountryCodeButton({ countryCode, onChange }: CountryCodeButtonProps): ReactElement {
  const styles = useStyles();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const callingCode = getCallingCode(countryCode);
  const label = callingCode ? `${countryCode} +${callingCode}` : 'Country';
  return (
    <>
      <Touchable aria-label={`Country code: ${label}`} onPress={() => setIsPickerVisible(true)} style={styles.button}>
        <Text variant="bodyStrong">{label}</Text>
        <Icon name="chevron-down" size="sm" color="textMuted" />
      </Touchable>
      <OptionPickerSheet
        title="Country code"
        searchLabel="Search countries"
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        listOptions={listCountryOptions}
        selectedValue={countryCode}
        onSelect={onChange}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '45%',
    paddingRight: spacing.sm,
    borderRightWidth: borderWidths.regular,
    borderRightColor: colors.border,
  },
}));
