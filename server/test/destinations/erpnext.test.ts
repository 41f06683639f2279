import {beforeEach, describe, expect, it} from 'vitest';
import {startErpnextPeer} from '../../dev/destinations/erpnextPeer.ts';
import {dropResponse} from '../../dev/destinations/httpPeer.ts';
import {destinations} from '../../src/destinations/tables.ts';
import {createPkcePair, PUBLIC_URL} from '../support/consent.ts';
import {createDocument, getDocument, patchDocument} from '../support/documents.ts';
import {ACCOUNTS, connectErpnext, useDestinationTest} from './destinationFixtures.ts';

const {server, owner, peer, sendDocument, getSyncRecord, getDestination, runRetries} =
  useDestinationTest(startErpnextPeer);
const listInvoices = () => peer.records['Purchase Invoice'];
const chooseAccounts = (id, accounts = ACCOUNTS) =>
  owner.api.patch(`/destinations/${id}`).send({accounts});

describe('connecting', () => {
  it('holds sends until the accounts are chosen', async () => {
    const {id} = await connectErpnext(server, owner, peer);
    const documentId = await createDocument(server, owner);
    expect(await sendDocument(documentId)).toMatchObject({error: 'setup_required'});

    await chooseAccounts(id).expect(200);
    await server.runJobs();

    expect(await getSyncRecord(documentId)).toMatchObject({state: 'sent'});
  });

  it('refuses an account of another company', async () => {
    const {id} = await connectErpnext(server, owner, peer);

    await chooseAccounts(id, {...ACCOUNTS, taxAccount: 'VAT - HSG'}).expect(422);
  });

  it('asks for an OAuth client when the site registers none', async () => {
    peer.settings.canRegisterClients = false;

    const {body} = await owner.api
      .post('/destinations/erpnext/start')
      .send({workspaceId: owner.workspaceId, address: peer.url, ...createPkcePair()});

    expect(body.errors).toMatchObject([{code: 'client_required'}]);
  });

  it('asks for the OAuth client again when the stored one was deleted', async () => {
    await connectErpnext(server, owner, peer);
    peer.settings.canRegisterClients = false;
    await server.database.update(destinations).set({encryptedCredentials: null});

    const {body} = await owner.api
      .post('/destinations/erpnext/start')
      .send({workspaceId: owner.workspaceId, address: peer.url, ...createPkcePair()});

    expect(body.errors).toMatchObject([{code: 'client_required'}]);
  });

  it('reuses an entered OAuth client for a reconnect', async () => {
    peer.settings.canRegisterClients = false;
    peer.clients.set('id', {secret: 's', redirectUris: [`${PUBLIC_URL}/consent/erpnext/callback`]});
    const {id} = await connectErpnext(server, owner, peer, {
      client: {clientId: 'id', clientSecret: 's'},
    });

    expect(await connectErpnext(server, owner, peer)).toMatchObject({id});
  });
});

describe('sending', () => {
  let destinationId, documentId;
  beforeEach(async () => {
    destinationId = (await connectErpnext(server, owner, peer)).id;
    await chooseAccounts(destinationId).expect(200);
    documentId = await createDocument(server, owner, {
      lineItems: [
        {description: 'Tea', quantity: '4', unitPrice: '2.50', taxRate: null, amount: '10.00'},
      ],
    });
  });

  it('creates the supplier and a draft with lines, tax and a private file', async () => {
    const {externalId} = await sendDocument(documentId);

    expect(listInvoices()).toMatchObject([
      {
        name: externalId,
        docstatus: 0,
        supplier: 'Corner Café',
        posting_date: '2024-03-04',
        grand_total: 12,
        items: [{item_name: 'Tea', qty: 4, rate: 2.5, expense_account: ACCOUNTS.expenseAccount}],
        taxes: [{account_head: ACCOUNTS.taxAccount, tax_amount: 2}],
      },
    ]);
    expect(peer.records.File).toMatchObject([{attached_to_name: externalId, is_private: 1}]);
  });

  it.each([/^POST.*Supplier/, /^POST.*Purchase Invoice/, /upload_file/])(
    'creates each record once when the response to %s is lost',
    async pattern => {
      peer.injectFault(pattern, dropResponse);
      expect(await sendDocument(documentId)).toMatchObject({state: 'pending'});

      await runRetries();

      const {Supplier, File} = peer.records;
      expect([Supplier.length, listInvoices().length, File.length]).toEqual([1, 1, 1]);
      expect(await getSyncRecord(documentId)).toMatchObject({state: 'sent'});
    },
  );

  it('updates the draft after an edit', async () => {
    await sendDocument(documentId);

    await patchDocument(owner, documentId, {invoiceNumber: 'A-17'});
    await server.runJobs();

    expect(listInvoices()).toMatchObject([{bill_no: 'A-17'}]);
  });

  it('also sends an edit that is saved during the request', async () => {
    peer.injectFault(/upload_file/, (_request, _response, next) =>
      patchDocument(owner, documentId, {invoiceNumber: 'A-17'}).then(() => next()),
    );

    await sendDocument(documentId);

    expect(listInvoices()).toMatchObject([{bill_no: 'A-17'}]);
  });

  it.each([{docstatus: 1}, {modified: 'later'}])(
    'leaves an invoice with %j unchanged',
    async changes => {
      await sendDocument(documentId);
      Object.assign(listInvoices()[0], changes);
      await patchDocument(owner, documentId, {invoiceNumber: 'A-17'});
      await server.runJobs();

      const record = await sendDocument(documentId, {allowDuplicate: true});

      expect(listInvoices()).toMatchObject([{bill_no: null, name: record.externalId}]);
      expect(record).toMatchObject({state: 'sent', isChangedSinceSent: true});
    },
  );

  it.each([
    [12, {state: 'sent', externalId: 'MANUAL-1'}],
    [99, {state: 'error', error: 'already_exists'}],
  ])('adds nothing to a manually entered invoice with total %d', async (total, expected) => {
    await patchDocument(owner, documentId, {invoiceNumber: 'A-17'});
    listInvoices().push({
      ...{name: 'MANUAL-1', company: ACCOUNTS.company, supplier: 'Corner Café', bill_no: 'A-17'},
      ...{docstatus: 0, modified: 'earlier', grand_total: total},
    });

    expect(await sendDocument(documentId)).toMatchObject(expected);
    expect(listInvoices()).toHaveLength(1);
  });

  it.each([
    ['a later invoice', {invoiceDate: '2024-04-04'}],
    ['a credit note', {netTotal: '-10.00', taxTotal: '-2.00', grossTotal: '-12.00'}],
  ])('creates %s that has the number of a sent invoice', async (_, fields) => {
    await patchDocument(owner, documentId, {invoiceNumber: 'A-17'});
    await sendDocument(documentId);
    const otherId = await createDocument(server, owner, {
      fields: {...fields, invoiceNumber: 'A-17'},
    });
    await patchDocument(owner, otherId, {}, {overrides: ['not_duplicate']}).expect(200);

    await sendDocument(otherId);

    expect(listInvoices()).toMatchObject([{bill_no: 'A-17'}, {bill_no: 'A-17'}]);
  });

  it("reports ERPNext's reason for a refusal as plain text", async () => {
    const _server_messages = JSON.stringify([JSON.stringify({message: 'No <b>Fiscal Year</b>'})]);
    peer.injectFault(/^POST.*Invoice/, (_request, response) =>
      response.status(417).json({_server_messages}),
    );

    expect(await sendDocument(documentId)).toMatchObject({
      error: 'rejected',
      remoteMessage: 'No Fiscal Year',
    });
    expect(await getDestination()).toMatchObject({state: 'connected'});
  });

  it('stores each rotated refresh token, also with concurrent requests', async () => {
    for (let round = 0; round < 2; round++) {
      peer.accessTokens.clear();
      const path = `/destinations/${destinationId}/companies`;
      const responses = await Promise.all([owner.api.get(path), owner.api.get(path)]);

      expect(responses.map(response => response.status)).toEqual([200, 200]);
    }
  });

  it('gives a sync error for an expired refresh token and resumes after a reconnect', async () => {
    peer.accessTokens.clear();
    peer.refreshTokens.clear();
    expect(await sendDocument(documentId)).toMatchObject({state: 'error', nextAction: 'reconnect'});

    await connectErpnext(server, owner, peer);
    await server.runJobs();

    expect(await getDocument(owner, documentId)).toMatchObject({
      hasSyncError: false,
      syncRecords: [{state: 'sent'}],
    });
  });

  it('revokes the refresh token on disconnect', async () => {
    await owner.api.delete(`/destinations/${destinationId}`).expect(204);
    await server.runJobs();

    expect(peer.refreshTokens.size).toBe(0);
  });
});
