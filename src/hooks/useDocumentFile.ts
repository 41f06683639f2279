import {useEffect, useState} from 'react';
import type {DocumentFile} from '../services/cache/documentFiles';
import {useIsOnline} from './useIsOnline';
import {useWorkspaceCache} from './useWorkspaceCache';

export interface DocumentFileResult {
  /** Null while the file is loading and after a failure. */
  uri: string | null;
  error: unknown;
  retry(): void;
}

/** Resolves a document's file to a local URI. It retries by itself when the device reconnects. */
export function useDocumentFile(file: DocumentFile | null | undefined): DocumentFileResult {
  const cache = useWorkspaceCache();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{name: string; uri?: string; error?: unknown} | null>(null);
  const {documentId, name, urlPath} = file ?? {};

  useEffect(() => {
    if (!documentId || !name || !urlPath) {
      return undefined;
    }
    const controller = new AbortController();
    cache.getFileUri({documentId, name, urlPath}, controller.signal).then(
      uri => controller.signal.aborted || setResult({name, uri}),
      error => controller.signal.aborted || setResult({name, error}),
    );
    return () => controller.abort();
  }, [cache, documentId, name, urlPath, isOnline, attemptCount]);

  // A list recycles its rows, so the state can still belong to another file.
  const currentResult = result?.name === name ? result : null;
  return {
    uri: currentResult?.uri ?? null,
    error: currentResult?.error ?? null,
    retry() {
      setResult(null);
      setAttemptCount(count => count + 1);
    },
  };
}
