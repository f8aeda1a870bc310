import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Column';
import { useCameraPermission } from '@/hooks/photos/useCameraPermission';
import type { PhotoInput } from '@/hooks/photos/usePhotoInput';
import { useServices } from '@/hooks/useServices';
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
  readonly onClose: () => void;
};

/** The full-screen camera, with the library as an alternative. The form behind it stays mounted. */
export function CameraModal({ title, hint, input, remainingCount, strip, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { openSettings } = useServices();
  const permission = useCameraPermission();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');

  const isDenied = permission !== null && permission !== 'granted';
  const canAdd = remainingCount > 0 && !input.isBusy;
  const pickPhotos = (): void => input.addFromLibrary(remainingCount);
  const libraryAction = { label: 'Choose from library', isDisabled: !canAdd, onPress: pickPhotos };

  function closeModal(): void {
    input.clearError();
    onClose();
  }

  function capturePhoto(): void {
    const camera = cameraRef.current;
    if (camera) input.addFromCamera(async () => (await camera.takePictureAsync()).uri);
  }

  function renderPreview(): ReactElement {
    if (isDenied) {
      return (
        <MediaMessage
          isCompact={Boolean(strip)}
          icon="camera-off-outline"
          title="Allow camera in Settings"
          message="Equistre needs your permission to take photos. You can still choose them from your library."
          actions={[{ label: 'Open Settings', onPress: openSettings }, libraryAction]}
        />
      );
    }
    if (cameraState === 'failed') {
      return (
        <MediaMessage
          isCompact={Boolean(strip)}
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
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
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
      onRequestClose={closeModal}
    >
      <MediaScreen title={title} closeLabel="Close camera" onClose={closeModal}>
        {renderPreview()}
        <Column style={styles.footer}>
          {input.errorMessage ? <Banner tone="danger" title={input.errorMessage} /> : null}
          {strip}
          {isDenied || cameraState === 'failed' ? (
            (strip || input.isBusy) && <Button label="Done" isLoading={input.isBusy} onPress={closeModal} />
          ) : (
            <CameraControls
              isBusy={input.isBusy}
              canPick={canAdd}
              canCapture={canAdd && cameraState === 'ready'}
              onPick={pickPhotos}
              onCapture={capturePhoto}
              onDone={strip ? closeModal : undefined}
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
