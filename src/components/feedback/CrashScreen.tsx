import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { EmptyState } from './EmptyState';

type Props = { readonly onRestart: () => void };

/** Needs no provider above it, because a provider may be what failed. */
export function CrashScreen({ onRestart }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="Equistre had to stop. Everything you saved is still on this phone."
        action={{ label: 'Restart', icon: 'restart', onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  screen: { flex: 1, paddingVertical: sizes.header, backgroundColor: colors.background },
}));
