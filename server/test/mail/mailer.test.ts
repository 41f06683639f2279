import {describe, expect, it, onTestFinished} from 'vitest';
import {startSmtpPeer} from '../../dev/smtpPeer.ts';
import {convertToProblemError} from '../../src/http/errorHandler.ts';
import {createSmtpMailer, getTlsOptions} from '../../src/mail/mailer.ts';
import {createSelfSignedPem, trustCertificate} from '../support/tls.ts';

const SENDER = 'Slipstack <no-reply@example.com>';
const MESSAGE = {to: 'user@example.com', subject: 'Join Büro Süd', text: 'Grüße'};

describe('SMTP mailer', () => {
  it('delivers non-ASCII text unchanged', async () => {
    const peer = await startSmtpPeer();
    onTestFinished(peer.close);

    await createSmtpMailer(peer.url, SENDER).sendMail(MESSAGE);

    expect(peer.messages).toMatchObject([
      {to: [MESSAGE.to], subject: MESSAGE.subject, text: expect.stringContaining(MESSAGE.text)},
    ]);
  });

  it('reports a stopped server as mail_unavailable', async () => {
    const peer = await startSmtpPeer();
    await peer.close();

    const error = await createSmtpMailer(peer.url, SENDER)
      .sendMail(MESSAGE)
      .catch(convertToProblemError);

    expect(error).toMatchObject({code: 'mail_unavailable'});
  });
});

describe('SMTP with TLS and authentication', async () => {
  const PASSWORD = 'p@ss:w/rd#';
  const pem = await createSelfSignedPem('localhost');

  async function startSecurePeer(scheme: 'smtp' | 'smtps', password = PASSWORD) {
    const peer = await startSmtpPeer(undefined, {
      secure: scheme === 'smtps',
      key: pem,
      cert: pem,
      disabledCommands: [],
      onAuth: (credentials, _session, callback) =>
        credentials.password === PASSWORD
          ? callback(null, {user: credentials.username})
          : callback(new Error('Invalid password')),
    });
    onTestFinished(peer.close);
    const url = `${scheme}://user:${encodeURIComponent(password)}@localhost:${new URL(peer.url).port}`;
    const sendMail = () =>
      createSmtpMailer(url, SENDER).sendMail(MESSAGE).catch(convertToProblemError);
    return {messages: peer.messages, sendMail};
  }

  it('delivers over implicit TLS with a trusted certificate', async () => {
    const {messages, sendMail} = await startSecurePeer('smtps');
    trustCertificate(pem);

    await sendMail();

    expect(messages).toHaveLength(1);
  });

  it('refuses an untrusted certificate', async () => {
    const {sendMail} = await startSecurePeer('smtps');

    expect(await sendMail()).toMatchObject({code: 'mail_unavailable'});
  });

  it('delivers over STARTTLS to a local relay with a self-signed certificate', async () => {
    const {messages, sendMail} = await startSecurePeer('smtp');

    await sendMail();

    expect(messages).toHaveLength(1);
  });

  it('reports a wrong password as mail_unavailable', async () => {
    const {sendMail} = await startSecurePeer('smtp', 'wrong');

    expect(await sendMail()).toMatchObject({code: 'mail_unavailable'});
  });

  it('requires verified TLS for credentials that leave the machine', () => {
    expect(getTlsOptions('smtp://user:password@mail.example.com')).toEqual({requireTLS: true});
  });
});
