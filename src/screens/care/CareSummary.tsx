import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useNow } from '@/hooks/useNow';
import type { CareAct } from '@/models/records';
import { formatCareTitle, formatTimeSince } from '@/selectors/careText';
import { createThemedStyles } from '@/theme';
import { formatDate } from '@/utils/dateFormat';

const SUMMARY_KINDS = ['vaccination', 'deworming'] as const;

type Props = {
  /** Latest first. */
  readonly acts: readonly CareAct[];
};

export function CareSummary({ acts }: Props): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const now = useNow();

  return (
    <View style={[styles.cards, !hasLargeText && styles.row]}>
      {SUMMARY_KINDS.map((kind) => {
        const latestAct = acts.find((act) => act.kind === kind);
        return (
          <Card key={kind} accessible isPadded style={[styles.card, !hasLargeText && styles.inlineCard]}>
            <Text variant="caption" tone="neutral">{`Last ${kind}`}</Text>
            <Text variant="name" tone={latestAct ? undefined : 'neutral'}>
              {latestAct ? formatDate(latestAct.date) : 'None yet'}
            </Text>
            {latestAct && (
              <View>
                <Text variant="caption" numberOfLines={2}>
                  {formatCareTitle(latestAct)}
                </Text>
                <Text variant="captionStrong" tone="primary">
                  {formatTimeSince(latestAct.date, now)}
                </Text>
              </View>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  cards: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  card: { gap: spacing.xxs },
  inlineCard: { flex: 1 },
}));
