import type { CaptureErrorCode, CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { ButtonPair } from '../../components/ui/button-pair';
import { NavigationHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { FontScaleLimit } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { useHardwareBack } from '../../components/ui/use-hardware-back';
import { RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { usePermission } from '../../state/permissions';
import { CameraUnavailable } from './camera-unavailable';
import { CaptureCaption } from './capture-caption';
import { CaptureHelpSheet } from './capture-help-sheet';
import { CaptureIllustration } from './capture-illustration';
import { CAPTURE_INSTRUCTIONS } from './capture-text';
import { CropEditor } from './crop-editor';
import { fitFrame, MAX_CROP_ZOOM } from './frame-geometry';
import { FrameGuide } from './frame-guide';
import { ShutterBar } from './shutter-bar';
import { MAX_CAMERA_ZOOM, useCamera } from './use-camera';
import { usePhotoIntake } from './use-photo-intake';
import { ZoomButtons } from './zoom-buttons';

const CROP_ZOOM_FACTOR = 1.2;
/** These share one square guide, so a picture in the corner shows what goes in it. */
const ILLUSTRATED_KINDS: readonly CaptureKind[] = ['cheek', 'jaw', 'wrist'];

interface CaptureViewProps {
  kind: CaptureKind;
  /** Receives a capture that passed the on-phone checks. The view shows progress until this resolves. */
  onCaptured: (captureId: string) => Promise<void>;
  onClose: () => void;
  /** Why the server refused the previous capture. */
  serverErrorCode?: CaptureErrorCode | null;
  /** Shown below the navigation header. */
  banner?: ReactNode;
  /** Drawn over the 3:4 preview in photo orientation; it is mirrored along with the front camera. */
  overlay?: ReactNode;
}

/** A full screen that takes one checked photo from the camera or the gallery. Render it inside `AlwaysDark`. */
export function CaptureView({
  kind,
  onCaptured,
  onClose,
  serverErrorCode = null,
  banner,
  overlay,
}: CaptureViewProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const permission = usePermission('camera');
  const camera = useCamera(kind);
  const intake = usePhotoIntake(kind, onCaptured);
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { cropping, isChecking } = intake;
  useHardwareBack(cropping ? intake.cancelCrop : onClose);

  const errorCode = isChecking ? null : (intake.errorCode ?? serverErrorCode);
  const isCameraUnavailable =
    camera.hasFailed || (permission.status !== null && permission.status !== 'granted');

  function renderFrameContent(): ReactNode {
    if (cropping) {
      return (
        <>
          <CropEditor {...cropping} frameWidth={frameSize.width} onViewChange={intake.updateCropView} />
          <FrameGuide kind={kind} hasError={false} />
          <ZoomButtons
            zoom={cropping.view.zoom}
            maxZoom={MAX_CROP_ZOOM}
            onStep={(direction) =>
              intake.updateCropView((view) => ({ ...view, zoom: view.zoom * CROP_ZOOM_FACTOR ** direction }))
            }
          />
        </>
      );
    }
    if (isCameraUnavailable)
      return <CameraUnavailable permission={permission} onRestart={camera.clearFailure} />;
    return (
      <>
        {isFocused && permission.status === 'granted' && (
          <View style={[StyleSheet.absoluteFill, { transform: [{ scale: camera.zoom }] }]}>
            <CameraView {...camera.viewProps} style={StyleSheet.absoluteFill} />
          </View>
        )}
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, camera.viewProps.facing === 'front' && styles.mirrored]}
        >
          {overlay}
        </View>
        <FrameGuide kind={kind} hasError={errorCode !== null} />
        {ILLUSTRATED_KINDS.includes(kind) && <CaptureIllustration kind={kind} style={styles.example} />}
        <ZoomButtons zoom={camera.zoom} maxZoom={MAX_CAMERA_ZOOM} onStep={camera.stepZoom} />
      </>
    );
  }

  function renderControls(): ReactNode {
    if (cropping) {
      return (
        <ButtonPair
          secondary={{ label: 'Cancel', onPress: intake.cancelCrop }}
          primary={{ label: 'Use this crop', isLoading: isChecking, onPress: intake.submitCrop }}
        />
      );
    }
    if (isCameraUnavailable)
      return (
        <Button
          label="Choose from gallery"
          icon="images-outline"
          isLoading={isChecking}
          onPress={intake.submitGalleryPhoto}
        />
      );
    return (
      <ShutterBar
        isCameraReady={camera.isReady}
        isChecking={isChecking}
        onShutter={() => intake.submitCameraPhoto(camera.takePicture, camera.zoom)}
        onGallery={intake.submitGalleryPhoto}
        onFlip={camera.switchFacing}
      />
    );
  }

  const helpButton = <IconButton icon="help" label="Photo tips" onPress={() => setIsHelpVisible(true)} />;
  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationHeader
          title={CAPTURE_INSTRUCTIONS[kind].name}
          leading="close"
          onLeadingPress={onClose}
          action={helpButton}
        />
      }
      footer={renderControls()}
      hasFooterFade={false}
      contentStyle={styles.content}
    >
      <FontScaleLimit>{banner}</FontScaleLimit>
      <View
        style={styles.frameArea}
        onLayout={({ nativeEvent }) => setFrameSize(fitFrame(nativeEvent.layout))}
      >
        <View style={[styles.frame, frameSize]}>
          <FontScaleLimit>{renderFrameContent()}</FontScaleLimit>
        </View>
      </View>
      <CaptureCaption
        kind={kind}
        errorCode={errorCode}
        isChecking={isChecking}
        isCropping={cropping !== null}
      />
      <CaptureHelpSheet kind={kind} isVisible={isHelpVisible} onDismiss={() => setIsHelpVisible(false)} />
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { gap: SPACE.sm, paddingHorizontal: SCREEN_INSET, paddingTop: SPACE.xs },
  frameArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    borderRadius: RADIUS.xxl,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  example: { position: 'absolute', top: '4%', right: '5%', width: '25%' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
