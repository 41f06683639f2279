import type {ComponentType} from 'react';

export interface PdfViewProps {
  /** A result of `FileStorage.getUri`. */
  uri: string;
  onError(): void;
}

export interface PdfViewer {
  /** A scrollable, zoomable view that fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
