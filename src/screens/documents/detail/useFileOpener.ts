import {useState} from 'react';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useWorkspaceCache} from '../../../hooks/useWorkspaceCache';
import type {OutgoingFile} from '../../../platform/ShareSheet';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import {type DocumentFile, getOriginalFiles} from '../../../services/cache/documentFiles';
import type {DocumentDetail} from '../../../types/documents';
import {isViewableType} from './viewer/FileViewer';

export interface OpenableFile {
  name: string;
  mimeType: string;
  /** A file on the server, or the path of one that is waiting to be sent. */
  source: DocumentFile | string;
}

export interface FileOpener {
  viewedFile: OutgoingFile | null;
  isLoading: boolean;
  /** Shows a PDF or an image, and hands any other type to the share sheet. */
  openFile(file: OpenableFile): Promise<void>;
  shareFiles(files: OpenableFile[]): Promise<void>;
  closeViewer(): void;
}

export function listOriginals(document: DocumentDetail): OpenableFile[] {
  const sources = getOriginalFiles(document);
  return document.originals.flatMap(({fileName, mime}, index) => {
    const source = sources[index];
    return source ? {name: fileName, mimeType: mime, source} : [];
  });
}

/** Its methods report failures in a toast and never reject. */
export function useFileOpener(): FileOpener {
  const {fileStorage, network, shareSheet} = useServices().platform;
  const cache = useWorkspaceCache();
  const showToast = useToast();
  const [viewedFile, setViewedFile] = useState<OutgoingFile | null>(null);
  const [isLoading, setIsLoading] = useState(false);

  async function loadFile({name, mimeType, source}: OpenableFile): Promise<OutgoingFile> {
    const uri = await (typeof source === 'string'
      ? fileStorage.getUri(source)
      : cache.getFileUri(source));
    return {name, mimeType, uri};
  }

  async function presentFiles(
    files: OpenableFile[],
    present: (loadedFiles: OutgoingFile[]) => unknown,
  ): Promise<void> {
    setIsLoading(true);
    try {
      await present(await Promise.all(files.map(loadFile)).finally(() => setIsLoading(false)));
    } catch (error) {
      const message = network.isOnline() ? getErrorMessage(error) : 'Available when online';
      showToast(message, {tone: 'error'});
    }
  }

  function shareFiles(files: OpenableFile[]): Promise<void> {
    return presentFiles(files, loadedFiles => shareSheet.shareFiles(loadedFiles));
  }

  return {
    viewedFile,
    isLoading,
    shareFiles,
    openFile: file =>
      isViewableType(file.mimeType)
        ? presentFiles([file], ([loadedFile]) => setViewedFile(loadedFile ?? null))
        : shareFiles([file]),
    closeViewer: () => setViewedFile(null),
  };
}
