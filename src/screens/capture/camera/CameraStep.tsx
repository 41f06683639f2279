import {type ReactElement, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton, Notice} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import type {CameraHandle} from '../../../platform/Camera';
import {CONTENT_COLUMN} from '../../../theme';
import {logError} from '../../../utils/logError';
import {CaptureLayout} from '../CaptureLayout';
import {SHUTTER_FAILURE_MESSAGE} from '../captureMessages';
import {ShotNotice} from '../ShotNotice';
import type {CaptureFlow} from '../useCaptureFlow';
import type {CaptureSession, NamedPage} from '../useCaptureSession';
import {CameraUnavailable} from './CameraUnavailable';
import {ModeSelector} from './ModeSelector';
import {ShutterRow} from './ShutterRow';
import {useCameraPermission} from './useCameraPermission';
import {useLiveOutline} from './useLiveOutline';
import {ViewfinderOverlay} from './ViewfinderOverlay';

interface CameraStepProps {
  session: CaptureSession;
  flow: CaptureFlow;
  /** The page that the next shot replaces. */
  retakenPage: NamedPage | undefined;
}

export function CameraStep({session, flow, retakenPage}: CameraStepProps): ReactElement {
  const {CameraView} = useServices().platform.camera;
  const workspace = useWorkspace();
  const permission = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const outlineStore = useLiveOutline(cameraRef);
  const isCapturingRef = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const {width, height} = useWindowDimensions();
  const {isTorchOn} = flow;
  const limitMessage = retakenPage ? null : session.limitMessage;

  async function takeShot(): Promise<void> {
    if (isCapturingRef.current || !cameraRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setIsCapturing(true);
    try {
      const liveOutline = outlineStore.getState().outline;
      const outline = liveOutline && {...liveOutline, isScreenLandscape: width > height};
      const photo = await cameraRef.current.capturePhoto();
      if (await session.addShot({photo, outline, replacedPageId: retakenPage?.id})) {
        flow.continueAfterShot();
      }
    } catch (error) {
      logError('Taking a photo', error);
      session.setErrorMessage(SHUTTER_FAILURE_MESSAGE);
    } finally {
      isCapturingRef.current = false;
      setIsCapturing(false);
    }
  }

  function handleCameraError(error: Error): void {
    logError('The camera', error);
    setHasCameraFailed(true);
  }

  const frame = {
    title: retakenPage ? `Retake ${retakenPage.name.toLowerCase()}` : workspace.name,
    exit: retakenPage
      ? ({icon: 'arrow-left', label: 'Cancel retake', onPress: flow.goBack} as const)
      : ({icon: 'close', label: 'Close', onPress: flow.goBack} as const),
  };
  if (permission === 'denied' || hasCameraFailed) {
    return (
      <CaptureLayout {...frame}>
        <CameraUnavailable
          cause={hasCameraFailed ? 'failure' : 'permission'}
          onReview={session.pages.length > 0 ? () => flow.showReview() : undefined}
          onRetry={() => setHasCameraFailed(false)}
          onImported={flow.closeScreen}
        />
      </CaptureLayout>
    );
  }
  return (
    <CaptureLayout
      {...frame}
      headerAction={
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          color={isTorchOn ? 'warningText' : 'onPrimary'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={flow.toggleTorch}
        />
      }
      controls={
        <>
          <ModeSelector
            selectedMode={session.mode}
            isLocked={session.hasDraft || Boolean(retakenPage)}
            onSelect={mode => !isCapturing && session.selectMode(mode)}
          />
          <ShutterRow
            session={session}
            shutterLabel={session.mode === 'multipage' && !retakenPage ? 'Add page' : 'Take photo'}
            isShutterDisabled={
              !permission || isCapturing || flow.isFinishing || limitMessage !== null
            }
            isFinishing={flow.isFinishing}
            onShutter={takeShot}
            onReview={() => !isCapturing && flow.showReview()}
            onDone={() => !isCapturing && flow.finishScan()}
          />
        </>
      }>
      {permission && (
        <>
          <CameraView
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onError={handleCameraError}
            style={StyleSheet.absoluteFill}
          />
          <ViewfinderOverlay outlineStore={outlineStore} isTorchOn={isTorchOn} />
          <View style={styles.notices}>
            {limitMessage && <Notice message={limitMessage} />}
            <ShotNotice
              session={session}
              page={retakenPage ? undefined : session.pages.find(page => page.layout?.warning)}
              onRetake={flow.showCamera}
            />
          </View>
        </>
      )}
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  notices: {...CONTENT_COLUMN, gap: 8, marginTop: 'auto', padding: 12, pointerEvents: 'box-none'},
});
