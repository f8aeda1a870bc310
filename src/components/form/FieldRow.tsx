import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme';

const MIN_FIELD_WIDTH = 150;

type Props = { readonly children: ReactNode };

/** Puts fields side by side, or one under another on a narrow screen or with large text. */
export function FieldRow({ children }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => field && <View style={cellStyle}>{field}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
