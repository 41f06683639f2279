import {type ReactElement, useState} from 'react';
import {Modal} from 'react-native';
import {AppText, BottomSheet, Button} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useSheetPresentation} from '../../hooks/useSheetPresentation';
import {useStore} from '../../hooks/useStore';
import {ConsentBrowser} from './ConsentBrowser';

/** Shows the page of the running consent flow, or waits for the system browser to return. */
export function ConsentOverlay(): ReactElement | null {
  const openPage = useStore(useServices().consent);
  // The last page keeps the content in view during the closing animation.
  const [page, setPage] = useState(openPage);
  if (openPage && openPage !== page) {
    setPage(openPage);
  }
  const isInApp = openPage?.browser === 'in_app';
  const canPresentModal = useSheetPresentation(isInApp);
  if (!page) {
    return null;
  }
  return (
    <>
      {isInApp && canPresentModal && (
        <Modal
          aria-label={page.title}
          animationType="slide"
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={page.cancel}>
          <ConsentBrowser key={page.flowId} page={page} />
        </Modal>
      )}
      <BottomSheet
        isVisible={openPage?.browser === 'system'}
        title="Carry on in your browser"
        onClose={page.cancel}
        footer={
          <>
            <Button
              title="Open the page again"
              variant="tinted"
              icon="open-in-new"
              onPress={page.openSystemBrowser}
            />
            <Button title="Cancel" variant="text" onPress={page.cancel} />
          </>
        }>
        <AppText color="textSecondary">
          {page.title} has opened in your browser. You’ll come back here when you’ve finished.
        </AppText>
      </BottomSheet>
    </>
  );
}
