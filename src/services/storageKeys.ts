export const CACHE_ROOT_PREFIX = 'cache/';

/** Identifies a user on a server. The result is safe in storage keys, file paths and file URIs. */
export function getAccountKey(serverUrl: string, userId: string): string {
  return `${serverUrl}/${userId}`.replace(
    /[^a-z0-9.-]/g,
    character => `_${character.charCodeAt(0).toString(16)}_`,
  );
}

/**
 * Returns the prefix of disposable data, for `KeyValueStorage` keys and `FileStorage` paths alike.
 * Everything under it is deleted on sign-out and on removal from the workspace.
 */
export function getCachePrefix(accountKey: string, workspaceId?: string): string {
  const accountPrefix = `${CACHE_ROOT_PREFIX}${accountKey}/`;
  return workspaceId ? `${accountPrefix}${workspaceId}/` : accountPrefix;
}
