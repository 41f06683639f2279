import {describe, expect, it, onTestFinished} from 'vitest';
import {startSmtpPeer} from '../../dev/smtpPeer.ts';
import {convertToProblemError} from '../../src/http/errorHandler.ts';
import {createSmtpMailer} from '../../src/mail/mailer.ts';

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
