export const CONSENT_RETURN_URL = 'slipstack://consent';

export interface ReturnLink {
  flowId: string | null;
  code: string | null;
  error: string | null;
}

/** Every value is null when `link` is not a `slipstack://consent` link. */
export function parseReturnLink(link: string): ReturnLink {
  const parameters = new URLSearchParams(
    link.startsWith(CONSENT_RETURN_URL) ? link.split('?')[1] : '',
  );
  return {
    flowId: parameters.get('flowId'),
    code: parameters.get('code'),
    error: parameters.get('error'),
  };
}
