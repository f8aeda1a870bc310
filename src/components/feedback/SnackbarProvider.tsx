import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

import { useRequiredContext } from '../useRequiredContext';
import { Snackbar, type SnackbarOptions } from './Snackbar';
import { SnackbarBoundariesContext, type SnackbarBoundary } from './useSnackbarBoundary';

type SnackbarApi = {
  /** Replaces the current snackbar. */
  readonly showSnackbar: (options: SnackbarOptions) => void;
  readonly hideSnackbar: () => void;
};

const SnackbarContext = createContext<SnackbarApi | null>(null);

export function useSnackbar(): SnackbarApi {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

export function SnackbarProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [options, setOptions] = useState<SnackbarOptions | null>(null);
  const [boundaries, setBoundaries] = useState<readonly SnackbarBoundary[]>([]);
  const api = useMemo(
    (): SnackbarApi => ({ showSnackbar: setOptions, hideSnackbar: () => setOptions(null) }),
    [],
  );
  // The screen that mounted last is on top of the stack, or is a tab, and all tabs end at the same y.
  const height = boundaries.at(-1)?.y;

  return (
    <SnackbarContext value={api}>
      <View style={styles.root}>
        <SnackbarBoundariesContext value={setBoundaries}>{children}</SnackbarBoundariesContext>
        {options && (
          <View style={[styles.area, height === undefined ? { bottom: insets.bottom } : { height }]}>
            <Snackbar options={options} onHide={api.hideSnackbar} />
          </View>
        )}
      </View>
    </SnackbarContext>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  root: { flex: 1 },
  area: {
    position: 'absolute',
    top: 0,
    right: spacing.screen,
    left: spacing.screen,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
}));
