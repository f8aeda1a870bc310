import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../Card';

type Props = { readonly isFirst: boolean; readonly isLast: boolean; readonly children: ReactNode };

/** Wraps an item of a FlatList or a SectionList, so that consecutive items form one card. */
export function GroupedRow({ isFirst, isLast, children }: Props): ReactElement {
  return <Card style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>{children}</Card>;
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
