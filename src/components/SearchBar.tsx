import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useHasLargeText } from './useHasLargeText';

type Props = {
  /** The accessible name, such as "Search horses". */
  readonly label: string;
  /** With large text the shorter `label` replaces it. */
  readonly placeholder: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
};

export function SearchBar({ label, placeholder, value, onChangeText }: Props): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.bar}>
      <Icon name="magnify" size="md" tone="neutral" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? label : placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minHeight: sizes.control },
}));
