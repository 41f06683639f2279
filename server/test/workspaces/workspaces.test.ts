import {describe, expect, it} from 'vitest';
import {createMember, createOwner, createUser} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe('workspaces', () => {
  it('makes the creator the owner', async () => {
    const user = await createUser(server);

    const {body} = await user.api.post('/workspaces').send({name: ' Büro ', baseCurrency: ' eur '});

    expect(body).toMatchObject({name: 'Büro', baseCurrency: 'EUR', role: 'owner'});
    expect((await user.api.get('/workspaces')).body.items).toEqual([body]);
  });

  it('names each invalid field', async () => {
    const user = await createUser(server);

    const {body} = await user.api.post('/workspaces').send({name: ' ', baseCurrency: 'ABC'});

    expect(body.errors).toMatchObject([{field: 'name'}, {field: 'baseCurrency'}]);
  });

  it('reports what an accountant may do', async () => {
    const {workspaceId} = await createOwner(server);
    const accountant = await createMember(server, workspaceId, {role: 'accountant'});

    const {body} = await accountant.api.get('/workspaces');

    expect(body.items[0].permissions).toMatchObject({
      scanDocuments: false,
      importDocuments: true,
      sendDocuments: true,
      exportDocuments: true,
      viewDestinations: true,
      manageDestinations: false,
      manageTeam: false,
    });
  });
});
