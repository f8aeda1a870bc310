import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Field } from '@/components/form/Field';
import type { PageEditor } from '@/hooks/prescriptions/usePageEditor';
import { MAX_PAGE_COUNT } from '@/models/prescription';
import { createThemedStyles, useTheme } from '@/theme';

import { PageGrid } from './PageGrid';
import { PAGE_ASPECT_RATIO, PageThumbnail } from './PageThumbnail';
import { RemovePageButton } from './RemovePageButton';

type Props = { readonly label: string; readonly editor: PageEditor };

export function PagesField({ label, editor }: Props): ReactElement {
  const { pageKeys, remainingCount, error, input } = editor;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Field label={label} hint={`Up to ${MAX_PAGE_COUNT} pages.`} error={error}>
      <PageGrid>
        {pageKeys.map((pageKey, index) => (
          <View key={pageKey}>
            <Touchable
              aria-label={`Page ${index + 1}`}
              onPress={() => navigation.navigate('PageViewer', { pageKeys, initialIndex: index })}
            >
              <PageThumbnail pageKey={pageKey} />
            </Touchable>
            <RemovePageButton editor={editor} pageKey={pageKey} pageNumber={index + 1} />
          </View>
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-busy={input.isBusy}
            disabled={input.isBusy}
            onPress={input.openCamera}
            style={styles.addTile}
          >
            {input.isBusy ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name="camera-plus-outline" tone="primary" />
            )}
            <Text variant="captionStrong" tone="primary" align="center">
              Add a page
            </Text>
          </Touchable>
        )}
      </PageGrid>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  addTile: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
}));
