import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import type {PageRegion} from '../../../../../server/src/domain/documentFields';
import {isPendingStatus} from '../../../../../server/src/domain/documentState';
import {Button} from '../../../../components';
import {useDocumentFile} from '../../../../hooks/useDocumentFile';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {getPageFiles} from '../../../../services/cache/documentFiles';
import {makeStyles} from '../../../../theme';
import type {DocumentDetail} from '../../../../types/documents';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {getDocumentTitle} from '../../list/documentText';
import {FullScreenModal} from './FullScreenModal';
import {Pager, ViewerButton, ViewerMessage} from './ViewerControls';
import {ZoomableImage} from './ZoomableImage';

/** A photo is usually a till receipt, whose print is larger relative to its width. */
const WIDTH_FRACTIONS = {image: 0.68, pdf: 0.94, xml: 0.94};

interface PageViewerProps {
  document: DocumentDetail;
  /** Where the active field was read. */
  region: PageRegion | null;
  onOpenOriginal(): void;
}

interface PageViewProps extends Pick<PageViewerProps, 'document' | 'region'> {
  pageNumber: number;
  onStep(step: 1 | -1): void;
  /** Absent in full screen. */
  onExpand?(): void;
}

function PageView({document, region, pageNumber, onStep, onExpand}: PageViewProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const {size, onLayout} = useLayoutSize();
  const {uri, error, retry} = useDocumentFile(getPageFiles(document)[pageNumber - 1]);
  const page = document.pages[pageNumber - 1];
  return (
    <View testID="page-viewer" onLayout={onLayout} style={styles.viewer}>
      {uri && page && size && size.height > 0 && (
        <ZoomableImage
          key={page.key}
          uri={uri}
          label={`Page ${pageNumber}`}
          imageSize={page}
          viewSize={size}
          initialWidthFraction={onExpand ? WIDTH_FRACTIONS[document.fileKind] : 0}
          region={region?.pageNumber === pageNumber ? region : null}
          onSwipe={onStep}
        />
      )}
      {!uri && !error && <ViewerMessage />}
      {Boolean(error) && !isOnline && (
        <ViewerMessage icon="cloud-off-outline" message="Available when online" />
      )}
      {Boolean(error) && isOnline && (
        <ViewerMessage icon="image-broken-variant" message="Couldn’t load this page">
          <Button title="Retry" variant="outline" size="small" onPress={retry} />
        </ViewerMessage>
      )}
      <View pointerEvents="box-none" style={styles.controls}>
        <Pager pageNumber={pageNumber} pageCount={document.pages.length} onStep={onStep} />
        {onExpand && <ViewerButton icon="arrow-expand" label="Full screen" onPress={onExpand} />}
      </View>
    </View>
  );
}

export function PageViewer({document, region, onOpenOriginal}: PageViewerProps): ReactElement {
  const styles = useStyles();
  const pageCount = document.pages.length;
  const [chosenPageNumber, setChosenPageNumber] = useState(region?.pageNumber ?? 1);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const pageNumber = Math.max(1, Math.min(chosenPageNumber, pageCount));

  // Every refresh of the document creates a new `region` object, which must not move the view.
  const regionKey = JSON.stringify(region);
  const [shownRegion, setShownRegion] = useState(region);
  const showRegion = useEffectEvent(() => {
    setShownRegion(region);
    setChosenPageNumber(region?.pageNumber ?? pageNumber);
  });
  useEffect(() => showRegion(), [regionKey]);

  if (pageCount === 0) {
    return (
      <View style={styles.viewer}>
        {isPendingStatus(document.status) ? (
          <ViewerMessage message="Preparing the pages" />
        ) : (
          <ViewerMessage icon="file-alert-outline" message="No preview">
            <Button
              title="Open the original"
              variant="outline"
              size="small"
              onPress={onOpenOriginal}
            />
          </ViewerMessage>
        )}
      </View>
    );
  }
  const pageProps = {
    document,
    pageNumber,
    onStep: (step: number) => setChosenPageNumber(pageNumber + step),
  };
  return (
    <>
      <PageView {...pageProps} region={shownRegion} onExpand={() => setIsFullScreen(true)} />
      {isFullScreen && (
        <FullScreenModal title={getDocumentTitle(document)} onClose={() => setIsFullScreen(false)}>
          <PageView {...pageProps} region={null} />
        </FullScreenModal>
      )}
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  viewer: {flex: 1, overflow: 'hidden', backgroundColor: colors.viewer},
  controls: {
    position: 'absolute',
    left: 4,
    right: 4,
    bottom: 2,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
