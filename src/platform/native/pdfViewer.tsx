import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewer, PdfViewProps} from '../PdfViewer';

function PdfView({uri, onError}: PdfViewProps): ReactElement {
  return <Pdf source={{uri}} trustAllCerts={false} onError={() => onError()} style={styles.pdf} />;
}

export function createPdfViewer(): PdfViewer {
  return {PdfView};
}

const styles = StyleSheet.create({pdf: {flex: 1}});
