import {randomUUID} from 'node:crypto';
import express, {Router, type Request} from 'express';
import {html} from '../../src/web/html.ts';
import {getOrigin, renderPeerPage, startHttpPeer, type HttpPeer} from './httpPeer.ts';
import {
  createDrive,
  createDriveIndex,
  createWebdavHandler,
  readBasicLogin,
  type Drive,
} from './webdavPeer.ts';

const USER_ID = 'demo-owner';

export interface NextcloudPeer extends HttpPeer, Drive {
  appPasswords: Set<string>;
  /** `name` differs from `USER_ID`, as it does for a user who logs in by email address or LDAP. */
  login: {name: string};
}

/** Login flow v2 as in Nextcloud's ClientFlowLoginV2Controller, two OCS calls and WebDAV. */
export async function startNextcloudPeer(preferredPort?: number): Promise<NextcloudPeer> {
  const drive = createDrive();
  const login = {name: 'owner@example.com'};
  const appPasswords = new Set<string>();
  const flows = new Map<string, {pollToken: string; clientName: string; isGranted: boolean}>();

  function isAuthorized(basicLogin: string): boolean {
    return [...appPasswords].some(password => basicLogin === `${login.name}:${password}`);
  }

  function isOcsAuthorized(request: Request): boolean {
    return request.get('ocs-apirequest') === 'true' && isAuthorized(readBasicLogin(request));
  }

  const router = Router()
    .use(`/remote.php/dav/files/${USER_ID}`, createWebdavHandler(drive, isAuthorized))
    .use(createDriveIndex('Nextcloud', drive), express.urlencoded())
    .post('/index.php/login/v2', (request, response) => {
      const [loginToken, pollToken] = [randomUUID(), randomUUID()];
      flows.set(loginToken, {
        pollToken,
        clientName: request.get('user-agent') ?? '',
        isGranted: false,
      });
      response.json({
        poll: {token: pollToken, endpoint: `${getOrigin(request)}/login/v2/poll`},
        login: `${getOrigin(request)}/login/v2/flow/${loginToken}`,
      });
    })
    // Not part of Nextcloud: revokes the flow's app password, as its user can in the settings.
    .delete('/login/v2/flow/:token', (request, response) => {
      appPasswords.delete(`app-password-${request.params.token}`);
      response.sendStatus(204);
    })
    .all('/login/v2/flow/:token', (request, response, next) => {
      const flow = flows.get(request.params.token);
      if (!flow) {
        return next();
      }
      flow.isGranted ||= request.method === 'POST';
      const form = html`<p>${flow.clientName} asks for access to ${login.name}.</p>
        <form method="post"><button>Grant access</button></form>`;
      response.send(
        renderPeerPage('Nextcloud', flow.isGranted ? html`<p>Account connected</p>` : form),
      );
    })
    .post('/login/v2/poll', (request, response) => {
      const {token} = request.body as {token: string};
      const entry = [...flows].find(([, flow]) => flow.pollToken === token && flow.isGranted);
      if (!entry) {
        response.status(404).json([]);
        return;
      }
      const appPassword = `app-password-${entry[0]}`;
      flows.delete(entry[0]);
      appPasswords.add(appPassword);
      response.json({server: getOrigin(request), loginName: login.name, appPassword});
    })
    .use('/ocs', (request, response, next) =>
      isOcsAuthorized(request) ? next() : void response.sendStatus(401),
    )
    .get('/ocs/v1.php/cloud/user', (request, response) => {
      const ocs = {meta: {status: 'ok', statuscode: 100}, data: {id: USER_ID}};
      response.send(request.query.format === 'json' ? {ocs} : '<ocs/>');
    })
    .delete('/ocs/v2.php/core/apppassword', (request, response) => {
      appPasswords.delete(readBasicLogin(request).slice(login.name.length + 1));
      response.send('<ocs/>');
    });
  return {...(await startHttpPeer(router, preferredPort)), ...drive, appPasswords, login};
}
