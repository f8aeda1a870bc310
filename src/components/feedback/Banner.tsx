import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, type Tone, TONES, useTheme } from '@/theme';

import { Button, type ButtonAction } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export type BannerProps = {
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly title: string;
  readonly body?: string;
  readonly actions?: readonly ButtonAction[];
};

export function Banner({
  tone = 'info',
  icon = tone === 'danger' ? 'alert-circle' : 'information-outline',
  title,
  body,
  actions = [],
}: BannerProps): ReactElement {
  const { colors, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  return (
    <View style={[styles.banner, { backgroundColor: colors[TONES[tone].tint] }]}>
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.message}>
        <View style={[styles.icon, { minHeight: typography.bodyStrong.lineHeight * fontScale }]}>
          <Icon name={icon} tone={tone} />
        </View>
        <View style={styles.lines}>
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
          {body ? (
            <Text variant="caption" tone={tone}>
              {body}
            </Text>
          ) : null}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="surface" size="small" style={styles.action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  banner: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  message: { flexDirection: 'row', gap: spacing.md },
  icon: { alignSelf: 'flex-start', justifyContent: 'center' },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minHeight: sizes.control, paddingHorizontal: spacing.sm },
}));
