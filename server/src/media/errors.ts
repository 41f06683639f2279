/** A volume that is full, over its quota, read-only or detached. */
const UNAVAILABLE_VOLUME_CODE = /^E(NOSPC|DQUOT|ROFS|IO|STALE)$/;

/** True when the same file operation can succeed once the operator has repaired the volume. */
export function isVolumeUnavailableError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && UNAVAILABLE_VOLUME_CODE.test(String(error.code))
  );
}
