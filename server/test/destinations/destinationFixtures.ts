import {eq} from 'drizzle-orm';
import {afterEach, beforeEach} from 'vitest';
import {scheduleSendsJob} from '../../src/destinations/sending/jobs.ts';
import {destinations} from '../../src/destinations/tables.ts';
import {readArchive} from '../support/archives.ts';
import {answerConsentPage, createPkcePair} from '../support/consent.ts';
import {getDocument} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

export const ACCOUNTS = {
  company: 'Harbour Studio Ltd',
  expenseAccount: 'Travel Expenses - HS',
  taxAccount: 'Input VAT - HS',
};

/** A new workspace and a new peer for each test. */
export function useDestinationTest(startPeer) {
  const server = useTestServer({environment: {OUTBOUND_ALLOWED_HOSTS: '127.0.0.1'}});
  const [owner, peer] = [{}, {}];
  beforeEach(async () => {
    Object.assign(owner, await createOwner(server));
    Object.assign(peer, await startPeer());
  });
  afterEach(async () => {
    await server.database.delete(destinations);
    await peer.close();
  });

  async function getSyncRecord(documentId) {
    return (await getDocument(owner, documentId)).syncRecords[0];
  }

  return {
    server,
    owner,
    peer,
    getSyncRecord,
    /** Sends the document, runs the jobs and returns its sync record. */
    async sendDocument(documentId, body = undefined) {
      await owner.api.post(`/documents/${documentId}/send`).send(body).expect(200);
      await server.runJobs();
      return getSyncRecord(documentId);
    },
    async getDestination() {
      const {body} = await owner.api.get('/destinations').query({workspaceId: owner.workspaceId});
      return body.items[0];
    },
    /** Ends the retry delays and runs the scheduler. */
    async runRetries() {
      await server.database
        .update(destinations)
        .set({retryAt: null})
        .where(eq(destinations.workspaceId, owner.workspaceId));
      await scheduleSendsJob.handler({context: server.context});
      await server.runJobs();
    },
  };
}

export function connectWebdav({api, workspaceId}, peer, overrides = {}) {
  const request = {workspaceId, kind: 'webdav', address: peer.davUrl, directory: 'Books'};
  return api.post('/destinations').send({...request, ...peer.login, ...overrides});
}

export async function connectBillsInbox({api, workspaceId}, address = 'secret@books.example') {
  const request = {workspaceId, kind: 'bills_inbox', address};
  return (await api.post('/destinations').send(request).expect(201)).body;
}

export async function connectErpnext(server, {api, workspaceId}, peer, overrides = {}) {
  const {codeChallenge, codeVerifier} = createPkcePair();
  const {body} = await api
    .post('/destinations/erpnext/start')
    .send({workspaceId, address: `${peer.url}/app/home`, codeChallenge, ...overrides})
    .expect(200);
  const proof = await answerConsentPage(server, body.url, {decision: 'allow'});
  const completion = api.post('/destinations/erpnext/complete').send({...proof, codeVerifier});
  return (await completion.expect(201)).body;
}

/** Returns the XML of each data row. */
export async function readLedgerRows(content) {
  const sheet = (await readArchive(content))['xl/worksheets/sheet1.xml'].toString();
  return sheet.match(/<row .*?<\/row>/gs).slice(1);
}
