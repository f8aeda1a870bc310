import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Column';
import { useCameraPermission } from '@/hooks/photos/useCameraPermission';
import type { PhotoInput } from '@/hooks/photos/usePhotoInput';
import { createThemedStyles } from '@/theme';

import { CameraControls } from './CameraControls';
import { MediaMessage } from './MediaMessage';
import { MediaScreen } from './MediaScreen';

type Props = {
  readonly title: string;
  /** Shown over the preview. */
  readonly hint: string;
  readonly input: PhotoInput;
  /** How many more photos can be added. */
  readonly remainingCount: number;
  /** The photos added so far. With them, the modal shows a Done button. */
  readonly strip?: ReactNode;
};

/**
 * The full-screen camera, with the library as an alternative. Only a tap closes it: on iOS the picker
 * returns while it is still being dismissed, and a Modal that is unmounted then stays on the screen.
 */
export function CameraModal({ title, hint, input, remainingCount, strip }: Props): ReactElement {
  const styles = useStyles();
  const permission = useCameraPermission();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  // Separate from `isReady`, because `onCameraReady` can follow `onMountError`.
  const [hasFailed, setHasFailed] = useState(false);

  const isDenied = permission !== null && permission !== 'granted';
  const isMessageCompact = Boolean(strip || input.errorMessage);
  const canAdd = remainingCount > 0 && !input.isBusy;
  const pickPhotos = (): void => input.addFromLibrary(remainingCount);
  const libraryAction = { label: 'Choose from library', isDisabled: !canAdd, onPress: pickPhotos };

  function capturePhoto(): void {
    if (cameraRef.current) input.addFromCamera(cameraRef.current);
  }

  function renderPreview(): ReactElement {
    if (isDenied) {
      return (
        <MediaMessage
          isCompact={isMessageCompact}
          icon="camera-off-outline"
          title="Allow camera in Settings"
          message="Equistre needs your permission to take photos. You can still choose them from your library."
          actions={[{ label: 'Open Settings', onPress: input.openCameraSettings }, libraryAction]}
        />
      );
    }
    if (hasFailed) {
      return (
        <MediaMessage
          isCompact={isMessageCompact}
          icon="camera-off-outline"
          title="The camera didn’t start"
          message="Another app may be using it. You can still choose photos from your library."
          actions={[libraryAction]}
        />
      );
    }
    return (
      <View style={styles.preview}>
        {permission === 'granted' && (
          <CameraView
            ref={cameraRef}
            facing="back"
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Text variant="caption" color="onMedia" align="center" style={styles.hint}>
          {hint}
        </Text>
      </View>
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={input.closeCamera}
    >
      <MediaScreen title={title} closeLabel="Close camera" onClose={input.closeCamera}>
        {renderPreview()}
        <Column style={styles.footer}>
          {input.errorMessage ? <Banner tone="danger" title={input.errorMessage} /> : null}
          {strip}
          {isDenied || hasFailed ? (
            (strip || input.isBusy) && (
              <Button label="Done" isLoading={input.isBusy} onPress={input.closeCamera} />
            )
          ) : (
            <CameraControls
              isBusy={input.isBusy}
              canPick={canAdd}
              canCapture={canAdd && isReady}
              onPick={pickPhotos}
              onCapture={capturePhoto}
              onDone={strip ? input.closeCamera : undefined}
            />
          )}
        </Column>
      </MediaScreen>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  hint: {
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.iconGap,
    borderRadius: radii.tile,
    backgroundColor: colors.mediaOverlay,
  },
  footer: { padding: spacing.screen },
}));
