import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../../../components';
import {useServices} from '../../../../context/ServicesContext';
import type {OutgoingFile} from '../../../../platform/ShareSheet';
import type {Size} from '../../../../services/scanner/geometry';
import {runDetached} from '../../../../utils/logError';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {FullScreenModal} from './FullScreenModal';
import {ViewerMessage} from './ViewerControls';
import {ZoomableImage} from './ZoomableImage';

/** Limits the memory of a decoded photo. */
const MAX_IMAGE_SIDE = 3000;

export function isViewableType(mimeType: string): boolean {
  return mimeType === 'application/pdf' || mimeType.startsWith('image/');
}

function ImageView({file, onError}: {file: OutgoingFile; onError(): void}): ReactElement {
  const {size, onLayout} = useLayoutSize();
  const [imageSize, setImageSize] = useState<Size | null>(null);

  useEffect(() => {
    Image.getSize(
      file.uri,
      (width, height) => {
        const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(width, height));
        setImageSize({width: width * scale, height: height * scale});
      },
      onError,
    );
  }, [file.uri, onError]);

  return (
    <View onLayout={onLayout} style={styles.fill}>
      {size && imageSize && (
        <ZoomableImage uri={file.uri} label={file.name} imageSize={imageSize} viewSize={size} />
      )}
    </View>
  );
}

/** Shows a PDF or an image in full screen. */
export function FileViewer({file, onClose}: {file: OutgoingFile; onClose(): void}): ReactElement {
  const {pdfViewer, shareSheet} = useServices().platform;
  const [hasFailed, setHasFailed] = useState(false);
  const markFailed = useCallback(() => setHasFailed(true), []);

  function shareFile(): void {
    runDetached('Sharing a file', shareSheet.shareFiles([file]));
  }

  function renderContent(): ReactElement {
    if (hasFailed) {
      return (
        <ViewerMessage icon="file-alert-outline" message="This file can’t be shown here">
          <Button title="Open in another app" variant="outline" size="small" onPress={shareFile} />
        </ViewerMessage>
      );
    }
    return file.mimeType === 'application/pdf' ? (
      <pdfViewer.PdfView uri={file.uri} onError={markFailed} />
    ) : (
      <ImageView file={file} onError={markFailed} />
    );
  }

  return (
    <FullScreenModal
      title={file.name}
      onClose={onClose}
      headerAction={
        <IconButton icon="export-variant" label="Share" color="onPrimary" onPress={shareFile} />
      }>
      {renderContent()}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
