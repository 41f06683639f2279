import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {AppText, Button, ConfirmSheet, Notice} from '../../../components';
import {CONTENT_COLUMN, makeStyles, SCREEN_MARGIN} from '../../../theme';
import {CaptureLayout} from '../CaptureLayout';
import {ShotNotice} from '../ShotNotice';
import type {CaptureFlow} from '../useCaptureFlow';
import type {CaptureSession, NamedPage} from '../useCaptureSession';
import {PagePreview} from './PagePreview';
import {PageStrip} from './PageStrip';
import {ToolRow} from './ToolRow';

interface ReviewStepProps {
  session: CaptureSession;
  flow: CaptureFlow;
  page: NamedPage;
}

export function ReviewStep({session, flow, page}: ReviewStepProps): ReactElement {
  const styles = useStyles();
  const {mode, pages, editor, trackChange} = session;
  const {layout} = page;
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const pageIndex = pages.indexOf(page);
  const isResumed = flow.step.name === 'review' && flow.step.isResumed;
  const isEditDisabled = !layout || page.isProcessing || flow.isFinishing;
  const titles = {
    single: 'Check your scan',
    multipage: `${page.name} of ${pages.length}`,
    batch: page.name,
  };

  async function movePage(offset: number): Promise<void> {
    if (await trackChange(session.draftEditor.movePage(page.id, offset))) {
      flow.showReview(pageIndex + offset);
    }
  }

  async function deletePage(): Promise<void> {
    setIsDeleteSheetVisible(false);
    if (
      (await trackChange(editor.removePage(page.id))) &&
      (mode === 'batch' || pages.length === 1)
    ) {
      flow.showCamera();
    }
  }

  function addPage(): void {
    if (mode === 'single') {
      session.selectMode('multipage');
    }
    flow.showCamera();
  }

  const controls = (
    <>
      {mode === 'multipage' && pages.length > 1 && (
        <PageStrip
          pages={pages}
          selectedIndex={pageIndex}
          onSelect={flow.showReview}
          onMove={movePage}
        />
      )}
      <ToolRow
        tools={[
          {
            icon: 'camera-retake-outline',
            label: 'Retake',
            isDisabled: flow.isFinishing,
            onPress: () => flow.showCamera(page.id),
          },
          {
            icon: 'crop',
            label: 'Crop',
            isDisabled: isEditDisabled,
            onPress: () => flow.setStep({name: 'adjust', pageIndex}),
          },
          {
            icon: 'rotate-right',
            label: 'Rotate',
            isDisabled: isEditDisabled,
            onPress: () =>
              layout &&
              trackChange(editor.editPage(page.id, {quarterTurns: (layout.quarterTurns + 1) % 4})),
          },
          {
            icon: 'trash-can-outline',
            label: 'Delete',
            isDisabled: flow.isFinishing,
            onPress: () => setIsDeleteSheetVisible(true),
          },
        ]}
      />
      <View style={styles.actions}>
        <Button
          title={mode === 'batch' ? 'Next receipt' : 'Add page'}
          variant="outline"
          isDisabled={session.limitMessage !== null || flow.isFinishing}
          onPress={addPage}
          style={styles.action}
        />
        <Button
          title="Done"
          isLoading={flow.isFinishing}
          onPress={flow.finishScan}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <CaptureLayout
      title={titles[mode]}
      exit={
        mode === 'single' || isResumed
          ? {icon: 'close', label: 'Close', onPress: flow.goBack}
          : {icon: 'arrow-left', label: 'Back to camera', onPress: flow.goBack}
      }
      controls={controls}>
      <View style={styles.stage}>
        <PagePreview page={page} />
        <View style={styles.notices}>
          {isResumed && (
            <Notice message="This scan wasn’t finished. Add pages, or tap Done to send it." />
          )}
          {layout && !layout.corners && !layout.warning && (
            <AppText variant="caption" color="text" align="center">
              Showing the whole photo. Tap Crop to trim it.
            </AppText>
          )}
          <ShotNotice session={session} page={page} onRetake={flow.showCamera} />
        </View>
      </View>
      <ConfirmSheet
        isVisible={isDeleteSheetVisible}
        title={`Delete ${page.name.toLowerCase()}?`}
        message="It hasn’t been sent, so you would need to scan it again."
        confirmLabel={mode === 'multipage' ? 'Delete page' : 'Delete photo'}
        isDestructive
        onConfirm={deletePage}
        onClose={() => setIsDeleteSheetVisible(false)}
      />
    </CaptureLayout>
  );
}

const useStyles = makeStyles(({colors}) => ({
  stage: {
    flex: 1,
    gap: 8,
    padding: SCREEN_MARGIN,
    paddingBottom: 8,
    backgroundColor: colors.viewer,
  },
  notices: {...CONTENT_COLUMN, gap: 8},
  actions: {flexDirection: 'row', gap: 12},
  action: {flex: 1},
}));
