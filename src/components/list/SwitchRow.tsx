import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Icon } from '../Icon';
import { ListRow, type ListRowContentProps } from './ListRow';

type Props = ListRowContentProps & {
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
};

/** The whole row is the switch, which makes one large touch target with one accessible name. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      titleVariant="body"
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <View style={styles.thumb}>{isChecked && <Icon name="check" size="sm" tone="primary" />}</View>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    width: sizes.switchThumb * 2,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
