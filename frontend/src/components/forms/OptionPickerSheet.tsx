import { foldText } from '@rolelight/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Illustration } from '../ui/Illustration';
import { RadioRow } from '../ui/RadioRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { SheetVisibility } from './FormSheet';

export interface PickerOption {
  value: string;
  label: string;
  detail: string;
  /** Further text by which a search finds the option. */
  keywords: string[];
}

interface OptionListProps {
  searchLabel: string;
  /** Called when the sheet opens, so that a closed picker loads no data. */
  listOptions: () => PickerOption[];
  selectedValue: string;
  onSelect: (value: string) => void;
}

/** The selected option comes first while there is no search, and an exact match comes first during one. */
function searchOptions(options: PickerOption[], searchText: string, selectedValue: string): PickerOption[] {
  const term = foldText(searchText.trim());
  const listTexts = ({ label, detail, keywords }: PickerOption): string[] => [label, detail, ...keywords].map(foldText);
  const isFirst = (option: PickerOption): boolean =>
    term === '' ? option.value === selectedValue : listTexts(option).includes(term);
  const matches = options.filter((option) => listTexts(option).some((text) => text.includes(term)));
  return [...matches.filter(isFirst), ...matches.filter((option) => !isFirst(option))];
}

function OptionList({ searchLabel, listOptions, selectedValue, onSelect }: OptionListProps): ReactElement {
  const [options] = useState(listOptions);
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={searchOptions(options, searchText, selectedValue)}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { value, label, detail } }) => (
          <View style={styles.row}>
            <RadioRow
              title={label}
              aria-label={`${label}, ${detail}`}
              trailing={<Text color="textMuted">{detail}</Text>}
              selected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          </View>
        )}
        ListEmptyComponent={
          <Stack style={styles.emptyResult}>
            <Illustration name="search" />
            <Text color="textMuted" align="center">
              Nothing matches. Check the spelling or try the code.
            </Text>
          </Stack>
        }
      />
    </>
  );
}

export function OptionPickerSheet({
  title,
  isVisible,
  onClose,
  onSelect,
  ...listProps
}: OptionListProps & SheetVisibility & { title: string }): ReactElement {
  function selectOption(value: string): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} isScrollable={false}>
      <OptionList {...listProps} onSelect={selectOption} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
  emptyResult: { padding: spacing.xxl },
});
