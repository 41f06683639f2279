import {afterAll, beforeAll, beforeEach} from 'vitest';
import {isDovecotInstalled, startDovecotPeer} from '../../dev/imap/dovecotPeer.ts';
import {startImapPeer, type ImapPeer} from '../../dev/imap/imapPeer.ts';

export const ACCOUNT = {user: 'books@example.com', password: 'correct-horse-battery'};

/**
 * One IMAP server for a test file, empty before each test. It is Dovecot where that is installed,
 * and otherwise, or with `IMAP_PEER=node`, the Node peer.
 */
export function usePasswordPeer() {
  const peer = {} as ImapPeer;
  beforeAll(async () => {
    const usesDovecot = isDovecotInstalled() && process.env.IMAP_PEER !== 'node';
    Object.assign(
      peer,
      await (usesDovecot ? startDovecotPeer(ACCOUNT) : startImapPeer({account: ACCOUNT})),
    );
  });
  beforeEach(() => peer.deleteMessages());
  afterAll(() => peer.close());
  return peer;
}
