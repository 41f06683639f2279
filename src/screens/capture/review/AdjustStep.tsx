import {type ReactElement, useState} from 'react';
import {AppText, Button, Notice} from '../../../components';
import {isConvexQuad, UNIT_QUAD} from '../../../services/scanner/geometry';
import type {PageLayout} from '../../../services/scanner/pageLayout';
import {CaptureLayout} from '../CaptureLayout';
import type {CaptureSession, NamedPage} from '../useCaptureSession';
import {useResolvedUri} from '../useResolvedUri';
import {CornerAdjuster} from './CornerAdjuster';
import {ToolRow} from './ToolRow';

interface AdjustStepProps {
  session: CaptureSession;
  page: NamedPage;
  layout: PageLayout;
  onClose(): void;
}

export function AdjustStep({session, page, layout, onClose}: AdjustStepProps): ReactElement {
  const {detectedCorners} = layout;
  const photoUri = useResolvedUri(session.editor.getPhotoUri, page.id);
  const [corners, setCorners] = useState(layout.corners ?? UNIT_QUAD);

  async function applyCorners(): Promise<void> {
    const edit = {corners: corners === UNIT_QUAD ? null : corners};
    if (await session.trackChange(session.editor.editPage(page.id, edit))) {
      onClose();
    }
  }

  return (
    <CaptureLayout
      title="Crop"
      exit={{icon: 'arrow-left', label: 'Cancel crop', onPress: onClose}}
      controls={
        <>
          {session.errorMessage ? (
            <Notice tone="error" message={session.errorMessage} />
          ) : (
            <AppText variant="caption" color="textSecondary" align="center">
              Drag each corner to a corner of the page.
            </AppText>
          )}
          <ToolRow
            tools={[
              {
                icon: 'auto-fix',
                label: 'Find edges',
                isDisabled: !detectedCorners || !isConvexQuad(detectedCorners),
                onPress: () => setCorners(detectedCorners ?? corners),
              },
              {icon: 'fullscreen', label: 'Whole photo', onPress: () => setCorners(UNIT_QUAD)},
            ]}
          />
          <Button title="Apply" isLoading={page.isProcessing} onPress={applyCorners} />
        </>
      }>
      {photoUri && (
        <CornerAdjuster
          photoUri={photoUri}
          photoSize={layout.photoSize}
          corners={corners}
          onChange={setCorners}
        />
      )}
    </CaptureLayout>
  );
}
