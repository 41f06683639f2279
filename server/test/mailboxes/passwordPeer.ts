import {isDovecotInstalled, startDovecotPeer} from '../../dev/imap/dovecotPeer.ts';
import {startImapPeer} from '../../dev/imap/imapPeer.ts';

export const ACCOUNT = {user: 'books@example.com', password: 'correct-horse-battery'};

/** Starts Dovecot where it is installed, and otherwise the Node peer. `IMAP_PEER=node` forces the latter. */
export function startPasswordPeer() {
  return isDovecotInstalled() && process.env.IMAP_PEER !== 'node'
    ? startDovecotPeer(ACCOUNT)
    : startImapPeer({account: ACCOUNT});
}
