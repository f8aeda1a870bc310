import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { PageEditor } from '@/hooks/prescriptions/usePageEditor';
import { createThemedStyles } from '@/theme';

type Props = { readonly editor: PageEditor; readonly pageKey: string; readonly pageNumber: number };

/** Covers the top right corner of its parent, which holds the page's thumbnail. */
export function RemovePageButton({ editor, pageKey, pageNumber }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Remove page ${pageNumber}`}
      disabled={editor.input.isBusy}
      onPress={() => editor.removePage(pageKey)}
      style={styles.target}
    >
      <View style={styles.disc}>
        <Icon name="close" size="sm" color="onMedia" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: spacing.xs,
  },
  disc: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.mediaOverlay },
}));
