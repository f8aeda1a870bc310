import type { ScrollViewProps } from 'react-native';

import { createThemedStyles } from '@/theme';

/** The padding and keyboard handling of a screen's ScrollView, FlatList or SectionList. */
export function useScrollProps(): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps'
> {
  const styles = useStyles();
  return { contentContainerStyle: styles.content, keyboardShouldPersistTaps: 'handled' };
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
}));
