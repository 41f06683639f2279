import {useEffect, useState} from 'react';
import {runDetached} from '../../utils/logError';

/** Returns the latest result of `resolveUri(key)`. The previous URI stays until the next is known. */
export function useResolvedUri(
  resolveUri: (key: string) => Promise<string>,
  key: string,
): string | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    let isCurrent = true;
    runDetached(
      'Resolving an image URI',
      resolveUri(key).then(nextUri => isCurrent && setUri(nextUri)),
    );
    return () => {
      isCurrent = false;
    };
  }, [resolveUri, key]);
  return uri;
}
