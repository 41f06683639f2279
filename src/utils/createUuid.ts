import type {Device} from '../platform/Device';

/** Returns a random (version 4) UUID. Hermes has no `crypto.randomUUID`. */
export function createUuid(device: Pick<Device, 'getRandomBytes'>): string {
  const hex = Array.from(device.getRandomBytes(16), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const variant = (8 + (parseInt(hex.charAt(16), 16) % 4)).toString(16);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20)}`;
}
