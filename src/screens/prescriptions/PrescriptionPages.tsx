import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Column';
import { usePhotoDownload } from '@/hooks/photos/usePhotoDownload';
import { getPageKeys, type PrescriptionPage } from '@/models/prescription';
import { describeTransfer, formatRetryLabel } from '@/selectors/prescriptionText';
import { createThemedStyles } from '@/theme';
import { formatCount } from '@/utils/text';

import { PageGrid } from './PageGrid';
import { PageThumbnail } from './PageThumbnail';
import { PAGE_BADGES, TRANSFER_ICONS } from './transferAppearance';

type Props = { readonly pages: PrescriptionPage[]; readonly onRetry: () => void };

/** The pages of a saved prescription, each with the state of its transfer. */
export function PrescriptionPages({ pages, onRetry }: Props): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const pageKeys = getPageKeys({ pages });
  const notice = describeTransfer(pages);
  const retryLabel = formatRetryLabel(pages);
  usePhotoDownload(pageKeys);

  return (
    <View>
      {notice && <Banner {...TRANSFER_ICONS[notice.direction]} title={notice.title} body={notice.body} />}
      <SectionHeader title={formatCount(pages.length, 'page')} />
      <Column>
        <PageGrid>
          {pages.map(({ remoteKey, state }, index) => (
            <Touchable
              key={remoteKey}
              aria-label={`Page ${index + 1}, ${PAGE_BADGES[state].label}`}
              onPress={() => navigation.navigate('PageViewer', { pageKeys, initialIndex: index })}
            >
              <PageThumbnail pageKey={remoteKey} />
              <View style={styles.badge}>
                <Badge {...PAGE_BADGES[state]} />
              </View>
            </Touchable>
          ))}
        </PageGrid>
        {retryLabel ? <Button label={retryLabel} icon="refresh" variant="tonal" onPress={onRetry} /> : null}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badge: { position: 'absolute', right: 0, bottom: spacing.sm, left: 0, alignItems: 'center' },
}));
