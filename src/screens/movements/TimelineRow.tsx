import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TimelineItem } from '@/selectors/movementTimeline';
import { createThemedStyles } from '@/theme';

import { NeedsReviewLine } from '../shared/NeedsReviewLine';
import { MOVEMENT_ICONS } from '../shared/recordIcons';

const ICON_SIZE = 36;
const CONNECTOR_WIDTH = 3;

type Props = {
  readonly item: TimelineItem;
  readonly isFirst: boolean;
  readonly isLast: boolean;
};

/** Consecutive rows form one card without dividers, and a line joins the two ends of each stay. */
export const TimelineRow = memo(function TimelineRow({ item, isFirst, isLast }: Props): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card style={[isFirst ? styles.first : styles.joinedAbove, isLast ? styles.last : styles.joinedBelow]}>
      <Touchable
        accessibilityHint="Opens this movement for editing"
        onPress={() => navigation.navigate('MovementEdit', { movementId: item.id })}
        style={styles.row}
      >
        <View style={styles.iconColumn}>
          {item.isStayComplete && <View style={[styles.connector, styles[`${item.type}Connector`]]} />}
          <IconTile {...MOVEMENT_ICONS[item.type]} size={ICON_SIZE} />
        </View>
        <View style={styles.lines}>
          <View style={styles.heading}>
            <Text variant="bodyStrong" style={styles.title}>
              {item.title}
            </Text>
            {item.stayLength ? (
              <Badge label={item.stayLength} tone={item.type === 'entry' ? 'primary' : 'neutral'} />
            ) : null}
          </View>
          <Text variant="caption" tone="neutral">
            {item.subtitle}
          </Text>
          {item.counterpartText ? (
            <Text variant="caption" tone="neutral">
              {item.counterpartText}
            </Text>
          ) : null}
          {item.note ? (
            <IconText icon="note-text-outline" numberOfLines={3}>
              {item.note}
            </IconText>
          ) : null}
          {item.needsReview && <NeedsReviewLine />}
        </View>
      </Touchable>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  first: { paddingTop: spacing.iconGap },
  last: { paddingBottom: spacing.iconGap },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.card },
  iconColumn: { paddingVertical: spacing.sm },
  connector: {
    position: 'absolute',
    left: (ICON_SIZE - CONNECTOR_WIDTH) / 2,
    width: CONNECTOR_WIDTH,
    backgroundColor: colors.primaryTint,
  },
  entryConnector: { top: 0, height: ICON_SIZE },
  exitConnector: { top: ICON_SIZE, bottom: 0 },
  lines: { flex: 1, paddingVertical: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
}));
