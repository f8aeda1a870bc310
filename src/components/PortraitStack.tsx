import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Text } from './Text';

type Props<Item> = {
  readonly items: readonly Item[];
  /** Returns a `HorsePortrait` of size `small`. */
  readonly renderPortrait: (item: Item) => ReactElement;
  /** The number of circles, including the "+N" one. */
  readonly maxCount?: number;
};

export function PortraitStack<Item>({ items, renderPortrait, maxCount = 5 }: Props<Item>): ReactElement {
  const styles = useStyles();
  const visibleItems = items.length > maxCount ? items.slice(0, maxCount - 1) : items;
  const hiddenCount = items.length - visibleItems.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleItems.map((item, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          {renderPortrait(item)}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.ring, styles.overlapping, styles.count]}>
          <Text variant="badge" tone="neutral" allowFontScaling={false}>{`+${hiddenCount}`}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  stack: { flexDirection: 'row' },
  ring: { borderWidth: sizes.borderStrong, borderColor: colors.surface, borderRadius: radii.full },
  overlapping: { marginLeft: -spacing.sm },
  count: { justifyContent: 'center', paddingHorizontal: spacing.sm, backgroundColor: colors.surfaceMuted },
}));
