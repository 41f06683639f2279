import {type ReactElement, useEffect, useState} from 'react';
import type {Browser, WebPageViewProps} from '../../src/platform/Browser';
import type {PdfViewer, PdfViewProps} from '../../src/platform/PdfViewer';
import {readBlob} from './previewFileStorage';

const FRAME_STYLE = {flex: 1, width: '100%', border: 0, background: 'white'};

/** A page cannot observe a navigation to `slipstack://`, so the development server posts the link. */
function subscribeToLinkMessages(
  isFromFrame: boolean,
  listener: (url: string) => void,
): () => void {
  function handleMessage({data, source}: MessageEvent): void {
    const isSourceFrame = [...document.querySelectorAll('iframe')].some(
      frame => frame.contentWindow === source,
    );
    if (typeof data?.appLink === 'string' && isSourceFrame === isFromFrame) {
      listener(data.appLink);
    }
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}

function WebPageView({url, returnUrlPrefix, onReturn, onNavigate}: WebPageViewProps): ReactElement {
  useEffect(
    () => subscribeToLinkMessages(true, link => link.startsWith(returnUrlPrefix) && onReturn(link)),
    [returnUrlPrefix, onReturn],
  );
  return <iframe title="Web page" src={url} onLoad={() => onNavigate(url)} style={FRAME_STYLE} />;
}

export function createPreviewBrowser(): Browser {
  return {
    WebPageView,
    async openSystemBrowser(url) {
      window.open(url);
    },
    getInitialLink: async () => new URLSearchParams(location.search).get('link'),
    subscribeToLinks: listener => subscribeToLinkMessages(false, listener),
  };
}

function PdfView({uri, onError}: PdfViewProps): ReactElement {
  const [typedUri, setTypedUri] = useState<string>();
  useEffect(() => {
    // Without this media type, the browser downloads the file.
    readBlob(uri).then(
      blob => setTypedUri(URL.createObjectURL(new Blob([blob], {type: 'application/pdf'}))),
      onError,
    );
  }, [uri, onError]);
  return <iframe title="PDF" src={typedUri} style={FRAME_STYLE} />;
}

export function createPreviewPdfViewer(): PdfViewer {
  return {PdfView};
}
