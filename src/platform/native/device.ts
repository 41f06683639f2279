import 'react-native-get-random-values';
import {getVersion} from 'react-native-device-info';
import type {Device} from '../Device';

/** Installed by react-native-get-random-values. */
declare const crypto: {getRandomValues(array: Uint8Array): Uint8Array};

export function createDevice(defaultServerUrl: string | null): Device {
  return {
    appVersion: getVersion(),
    defaultServerUrl,
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
