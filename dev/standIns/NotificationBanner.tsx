import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { createThemedStyles } from '@/theme';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Banner, dismissBanner } from './systemState';

type Props = { readonly banner: Banner };

export function NotificationBanner({ banner }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { appName, icon, title, body, onPress } = banner;

  useEffect(() => {
    const timer = setTimeout(dismissBanner, banner.durationMs);
    return () => clearTimeout(timer);
  }, [banner]);

  function handlePress(): void {
    dismissBanner();
    onPress?.();
  }

  return (
    <Card
      role="region"
      aria-label={`${appName} banner`}
      aria-live="polite"
      style={[styles.banner, { top: insets.top }]}
    >
      <View style={[styles.content, !onPress && styles.passive]}>
        <ListRow
          title={title}
          subtitle={body}
          leading={<IconTile icon={icon} tone="primary" shape="squircle" />}
          onPress={onPress && handlePress}
        />
      </View>
      <IconButton icon="close" label="Hide banner" color="textMuted" onPress={dismissBanner} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.sm,
    paddingRight: spacing.xs,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  content: { flex: 1 },
  passive: { pointerEvents: 'none' },
}));
