import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/components/useHasLargeText';
import { createThemedStyles } from '@/theme';

/** Lays out page tiles in three columns, or in two with large text. */
export function PageGrid({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const cellStyle = [styles.cell, useHasLargeText() && styles.wideCell];
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={cellStyle}>{tile}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  wideCell: { width: '50%' },
}));
