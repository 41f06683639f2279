/** A Hermes built-in that React Native's type definitions omit. */
declare const atob: (base64Text: string) => string;

export function decodeBase64(base64Text: string): Uint8Array {
  const binaryText = atob(base64Text);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}
