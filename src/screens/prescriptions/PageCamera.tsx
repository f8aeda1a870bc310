import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { PageEditor } from '@/hooks/prescriptions/usePageEditor';
import { MAX_PAGE_COUNT } from '@/models/prescription';
import { createThemedStyles } from '@/theme';
import { formatCount } from '@/utils/text';

import { PageThumbnail } from './PageThumbnail';
import { RemovePageButton } from './RemovePageButton';
import { CameraModal } from '../photos/CameraModal';

const THUMBNAIL_WIDTH = 60;

type Props = { readonly editor: PageEditor };

export function PageCamera({ editor }: Props): ReactElement | null {
  const { pageKeys, remainingCount, input } = editor;
  if (!input.isCameraOpen) return null;
  return (
    <CameraModal
      title={pageKeys.length > 0 ? formatCount(pageKeys.length, 'page') : 'Prescription'}
      hint={
        remainingCount > 0
          ? 'Lay the page flat and fill the frame'
          : `A prescription holds up to ${MAX_PAGE_COUNT} pages`
      }
      input={input}
      remainingCount={remainingCount}
      strip={pageKeys.length > 0 && <PageStrip editor={editor} />}
    />
  );
}

function PageStrip({ editor }: Props): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      contentContainerStyle={styles.strip}
    >
      {editor.pageKeys.map((pageKey, index) => (
        <View key={pageKey}>
          <PageThumbnail pageKey={pageKey} width={THUMBNAIL_WIDTH} />
          <RemovePageButton editor={editor} pageKey={pageKey} pageNumber={index + 1} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  strip: { gap: spacing.sm },
}));
