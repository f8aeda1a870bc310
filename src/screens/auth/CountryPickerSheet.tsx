import type { CountryCode } from 'libphonenumber-js/mobile';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { SearchBar } from '@/components/SearchBar';
import { Text } from '@/components/Text';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { CheckboxRow } from '@/components/list/CheckboxRow';
import { GroupedRow } from '@/components/list/GroupedRow';
import { formatCallingCode, getFlagEmoji, searchCountries, type Country } from '@/selectors/countries';
import { createThemedStyles } from '@/theme';

type Props = {
  readonly countries: readonly Country[];
  readonly selectedCode: string;
  readonly onSelect: (code: CountryCode) => void;
  readonly onDismiss: () => void;
};

/** Lists the selected country first. Choosing a country also dismisses the sheet. */
export function CountryPickerSheet({ countries, selectedCode, onSelect, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const [query, setQuery] = useState('');
  const orderedCountries = [...countries].sort(
    (left, right) => Number(right.code === selectedCode) - Number(left.code === selectedCode),
  );
  const matches = searchCountries(orderedCountries, query);

  return (
    <BottomSheet isVisible isFullHeight title="Choose a country" onDismiss={onDismiss}>
      <View style={styles.search}>
        <SearchBar
          label="Search countries"
          placeholder="Country or dialling code"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        {...scrollProps}
        data={matches}
        keyExtractor={({ code }) => code}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="search"
            title="No countries found"
            message="Try the country’s name in English, or its dialling code."
          />
        }
        renderItem={({ item: { code, name }, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <CheckboxRow
              role="radio"
              title={name}
              subtitle={formatCallingCode(code)}
              leading={
                <Text aria-hidden variant="title">
                  {getFlagEmoji(code)}
                </Text>
              }
              isChecked={code === selectedCode}
              onChange={() => {
                onSelect(code);
                onDismiss();
              }}
            />
          </GroupedRow>
        )}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
}));
