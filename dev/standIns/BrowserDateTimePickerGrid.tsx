import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type GridCell = {
  readonly text: string;
  /** The accessible name, when it differs from `text`. */
  readonly label?: string;
  readonly isSelected: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
};

export type GridProps = {
  readonly columnCount: number;
  readonly columnTitles?: readonly string[];
  /** The number of empty columns before the first cell. */
  readonly offset?: number;
  readonly cells: readonly GridCell[];
};

export function BrowserDateTimePickerGrid({
  columnCount,
  columnTitles = [],
  offset = 0,
  cells,
}: GridProps): ReactElement {
  const styles = useStyles();
  const columnPercent = Math.floor(10_000 / columnCount) / 100;
  const columnStyle = { width: `${columnPercent}%` } as const;
  return (
    <View style={styles.grid}>
      {columnTitles.map((title, index) => (
        <Text key={index} aria-hidden variant="caption" tone="neutral" align="center" style={columnStyle}>
          {title}
        </Text>
      ))}
      <View style={{ width: `${columnPercent * offset}%` }} />
      {cells.map(({ text, label, isSelected, isDisabled, onPress }) => (
        <Touchable
          key={text}
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.cell, columnStyle, isSelected && styles.selected, isDisabled && styles.disabled]}
        >
          <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'onPrimary' : 'text'}>
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
}));
