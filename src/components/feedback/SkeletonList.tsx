import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { ListGroup } from '../list/ListGroup';

const ROW_COUNT = 6;
const LINE_WIDTHS = ['42%', '56%', '34%'] as const;

export function SkeletonList(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.portrait]} />
            <View style={styles.lines}>
              <View
                style={[styles.shape, styles.title, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]}
              />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.card },
  shape: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  portrait: { width: sizes.tileLarge, height: sizes.tileLarge },
  lines: { flex: 1, gap: spacing.sm },
  title: { height: spacing.lg },
  subtitle: { width: '72%', height: spacing.md },
}));
