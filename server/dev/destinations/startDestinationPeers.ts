import {Router, type RequestHandler} from 'express';
import {startErpnextPeer} from './erpnextPeer.ts';
import {startNextcloudPeer} from './nextcloudPeer.ts';
import {startWebdavPeer, WEBDAV_LOGIN} from './webdavPeer.ts';

const ERPNEXT_PORT = 4010;
const NEXTCLOUD_PORT = 4011;
const WEBDAV_PORT = 4012;

export interface DestinationPeers {
  webdavUrl: string;
  /** Serves the peers' addresses at `GET /dev/destinations`. */
  middleware: RequestHandler;
  close(): Promise<void>;
}

/** Starts a stand-in for each destination except the bills inbox, which the SMTP peer receives. */
export async function startDestinationPeers(): Promise<DestinationPeers> {
  const peers = await Promise.all([
    startErpnextPeer(ERPNEXT_PORT),
    startNextcloudPeer(NEXTCLOUD_PORT),
    startWebdavPeer(WEBDAV_PORT),
  ]);
  const [erpnext, nextcloud, webdav] = peers;
  const {username, password} = WEBDAV_LOGIN;
  console.log(`Test ERPNext: ${erpnext.url} (open it to see what arrived)`);
  console.log(`Test Nextcloud: ${nextcloud.url} (open it to see what arrived)`);
  console.log(`Test WebDAV: ${webdav.davUrl}, ${username} / ${password} (files at ${webdav.url})`);
  console.log('Test bills inbox: any address (messages at /dev/mail on the server)');
  const addresses = {erpnext: erpnext.url, nextcloud: nextcloud.url, webdav: webdav.davUrl};
  return {
    webdavUrl: webdav.davUrl,
    middleware: Router().get('/dev/destinations', (_request, response) => {
      response.json({...addresses, username, password});
    }),
    close: async () => void (await Promise.all(peers.map(peer => peer.close()))),
  };
}
