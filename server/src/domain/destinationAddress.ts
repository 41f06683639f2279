import {normalizeLine} from './text.ts';

export const MAX_DIRECTORY_LENGTH = 200;

/**
 * Returns a typed server address as a URL without query, fragment or trailing slash, or null when
 * it is not an http or https URL without credentials. A missing scheme means https.
 */
export function normalizeServerUrl(text: string): string | null {
  const trimmedText = text.trim();
  try {
    const url = new URL(trimmedText.includes('://') ? trimmedText : `https://${trimmedText}`);
    const isValid = /^https?:$/.test(url.protocol) && !url.username && !url.password;
    return isValid ? url.origin + url.pathname.replace(/\/+$/, '') : null;
  } catch {
    return null;
  }
}

/** Returns a path such as `Books/Receipts`, or null when it is empty or has an unsafe segment. */
export function normalizeDirectory(text: string): string | null {
  const segments = text
    .split(/[/\\]/)
    .map(normalizeLine)
    .filter(segment => segment !== '');
  const isValid =
    segments.length > 0 && segments.every(segment => !/^\.+$|[<>:"|?*]/.test(segment));
  return isValid ? segments.join('/') : null;
}
