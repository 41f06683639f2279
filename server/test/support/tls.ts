import {execFileSync} from 'node:child_process';
import tls from 'node:tls';
import {onTestFinished, vi} from 'vitest';

/** Returns the key and the certificate in one PEM text, which serves as `key`, `cert` and `ca`. */
export function createSelfSignedPem(hostname: string) {
  const command = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -keyout - -subj /CN=${hostname} -addext subjectAltName=DNS:${hostname}`;
  return execFileSync('openssl', command.split(' '), {stdio: 'pipe'}).toString();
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
