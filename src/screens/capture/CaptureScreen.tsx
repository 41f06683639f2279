import type {ReactElement} from 'react';
import {AppThemeProvider} from '../../theme';
import {CameraStep} from './camera/CameraStep';
import {CaptureLayout} from './CaptureLayout';
import {LeaveSheet} from './LeaveSheet';
import {AdjustStep} from './review/AdjustStep';
import {ReviewStep} from './review/ReviewStep';
import {type CaptureFlow, useCaptureFlow} from './useCaptureFlow';
import {type CaptureSession, useCaptureSession} from './useCaptureSession';

function CurrentStep({session, flow}: {session: CaptureSession; flow: CaptureFlow}): ReactElement {
  const {step} = flow;
  if (step.name === 'camera') {
    const retakenPage = session.pages.find(page => page.id === step.retakenPageId);
    return <CameraStep session={session} flow={flow} retakenPage={retakenPage} />;
  }
  const page = session.pages[step.pageIndex] ?? session.pages.at(-1);
  if (!page) {
    // The draft has just been queued or emptied, and the screen is about to close or change step.
    return (
      <CaptureLayout title="" exit={{icon: 'close', label: 'Close', onPress: flow.closeScreen}} />
    );
  }
  return step.name === 'adjust' && page.layout ? (
    <AdjustStep session={session} page={page} layout={page.layout} onClose={flow.goBack} />
  ) : (
    <ReviewStep session={session} flow={flow} page={page} />
  );
}

export function CaptureScreen(): ReactElement {
  const session = useCaptureSession();
  const flow = useCaptureFlow(session);

  async function discardScan(): Promise<void> {
    if (await session.trackChange(session.draftEditor.discardDraft())) {
      flow.closeScreen();
    }
  }

  return (
    <AppThemeProvider mode="dark">
      <CurrentStep session={session} flow={flow} />
      <LeaveSheet
        isVisible={flow.isLeaveSheetVisible}
        pageCount={session.shotCount}
        onClose={flow.hideLeaveSheet}
        onKeep={flow.closeScreen}
        onDiscard={discardScan}
      />
    </AppThemeProvider>
  );
}
