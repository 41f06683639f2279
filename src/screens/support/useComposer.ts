import {useRef, useState} from 'react';
import {MAX_FILE_SIZE_BYTES} from '../../../server/src/domain/limits';
import {useServices} from '../../context/ServicesContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {ExternalFile} from '../../platform/types';
import {FileRejectedError} from '../../services/uploads/FileRejectedError';
import {runDetached} from '../../utils/logError';
import {describeRejection, REJECTION_MESSAGES} from '../uploads/uploadMessages';

const NOT_STORED_MESSAGE = 'Your message couldn’t be saved. This device may be out of storage.';
const IMAGE_TYPE_MESSAGE = 'Choose a JPEG or PNG image, such as a screenshot.';

function describeFailure(error: unknown): string {
  if (!(error instanceof FileRejectedError)) {
    return NOT_STORED_MESSAGE;
  }
  return error.reason === 'unsupported_type' ? IMAGE_TYPE_MESSAGE : describeRejection(error);
}

export interface ComposerState {
  text: string;
  image: ExternalFile | undefined;
  error: string | null;
  canSend: boolean;
  setText(text: string): void;
  pickImage(): Promise<void>;
  removeImage(): void;
  sendMessage(): Promise<void>;
}

export function useComposer(onSent: () => void): ComposerState {
  const {chat, platform} = useServices();
  const workspace = useWorkspace();
  const [text, setText] = useState('');
  const [image, setImage] = useState<ExternalFile>();
  const [error, setError] = useState<string | null>(null);
  const isSendingRef = useRef(false);

  function replaceImage(newImage?: ExternalFile): void {
    if (image && image.uri !== newImage?.uri) {
      runDetached('Releasing a picked image', platform.fileStorage.releaseExternalFile(image.uri));
    }
    setImage(newImage);
    setError(null);
  }

  async function pickImage(): Promise<void> {
    try {
      const [file] = await platform.filePicker.pickPhotos(1);
      if ((file?.sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) {
        setError(REJECTION_MESSAGES.too_large);
      } else if (file) {
        replaceImage(file);
      }
    } catch {
      setError('Your photos couldn’t be opened. Please try again.');
    }
  }

  async function sendMessage(): Promise<void> {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    try {
      await chat.sendMessage(workspace.id, text.trim(), image);
      // Keeps what was typed while the message was being stored.
      setText(currentText => (currentText.startsWith(text) ? currentText.slice(text.length) : ''));
      replaceImage();
      onSent();
    } catch (cause) {
      setError(describeFailure(cause));
    } finally {
      isSendingRef.current = false;
    }
  }

  const canSend = text.trim() !== '' || image !== undefined;
  return {
    text,
    image,
    error,
    canSend,
    setText,
    pickImage,
    sendMessage,
    removeImage: () => replaceImage(),
  };
}
