import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { OptionSheet } from '@/components/feedback/OptionSheet';
import { Field } from '@/components/form/Field';
import { useFormField } from '@/components/form/useFormField';
import { usePhotoInput } from '@/hooks/photos/usePhotoInput';
import { createThemedStyles, useTheme } from '@/theme';

import { CameraModal } from './CameraModal';
import { getPhotoSourceOptions } from './photoSourceOptions';
import { HorseAvatar } from '../shared/HorseAvatar';

type Props = {
  /** The key of the `photoKey`, or null, in Formik's values. */
  readonly name: string;
  /** Tints the drawing that stands in for a photo. */
  readonly colour: string | null;
};

export function PortraitField({ name, colour }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { value: photoKey, setValue } = useFormField<string | null>(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const input = usePhotoInput(photoKey ? [photoKey] : [], (keys) => setValue(keys.at(-1) ?? null));
  const portrait = <HorseAvatar horse={{ colour, photoKey }} size="hero" />;

  const options = getPhotoSourceOptions(input, 1);
  if (photoKey) {
    options.push({
      label: 'Remove photo',
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => setValue(null),
    });
  }

  return (
    <Field error={input.isCameraOpen ? undefined : input.errorMessage}>
      <Touchable
        aria-busy={input.isBusy}
        disabled={input.isBusy}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <View>
          {portrait}
          <View style={styles.badge}>
            {input.isBusy ? (
              <ActivityIndicator aria-hidden color={colors.onPrimary} />
            ) : (
              <Icon name="camera" size="sm" color="onPrimary" />
            )}
          </View>
        </View>
        <Text variant="labelStrong" tone="primary">
          {photoKey ? 'Change photo' : 'Add a photo'}
        </Text>
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        title="Photo"
        options={options}
        onDismiss={() => setIsSheetVisible(false)}
      />
      {input.isCameraOpen && (
        <CameraModal
          title="Portrait"
          hint="Keep the head in the middle"
          input={input}
          remainingCount={1}
          strip={photoKey !== null && <View style={styles.preview}>{portrait}</View>}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  preview: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xxs,
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.borderStrong,
    borderColor: colors.background,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
