import tls from 'node:tls';
import {generate} from 'selfsigned';
import {onTestFinished, vi} from 'vitest';

/** Returns the key and the certificate in one PEM text, which serves as `key`, `cert` and `ca`. */
export async function createSelfSignedPem(hostname: string) {
  const DNS_NAME_TYPE = 2;
  const pems = await generate([{name: 'commonName', value: hostname}], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{name: 'subjectAltName', altNames: [{type: DNS_NAME_TYPE, value: hostname}]}],
  });
  return `${pems.private}\n${pems.cert}`;
}

/** Acts as NODE_EXTRA_CA_CERTS, which Node reads only at start-up, until the test ends. */
export function trustCertificate(ca: string) {
  const {connect} = tls;
  const connectSpy = vi
    .spyOn(tls, 'connect')
    .mockImplementation(((options: object, listener: () => void) =>
      connect({...options, ca}, listener)) as never);
  onTestFinished(() => connectSpy.mockRestore());
}
