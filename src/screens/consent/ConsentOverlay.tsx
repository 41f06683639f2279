import {type ReactElement, useEffect, useState} from 'react';
import {Modal} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {AppText, BottomSheet, Button} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useSheetPresentation} from '../../hooks/useSheetPresentation';
import {useStore} from '../../hooks/useStore';
import {runDetached} from '../../utils/logError';
import {ConsentBrowser} from './ConsentBrowser';

/** Shows the page of the running consent flow, or waits for the system browser to return. */
export function ConsentOverlay(): ReactElement | null {
  const {consent, platform} = useServices();
  const openPage = useStore(consent);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    // Android can destroy the activity and keep the process. The link then starts a new activity
    // and causes no event.
    const waitingPage = consent.getState();
    const delivery = platform.browser
      .getInitialLink()
      .then(link => link && waitingPage?.handleReturn(link));
    runDetached('Reading the initial link', delivery);
  }, [consent, platform]);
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
          animationType={isMotionReduced ? 'none' : 'slide'}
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
