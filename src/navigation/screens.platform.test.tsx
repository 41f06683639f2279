import {act, screen} from '@testing-library/react-native';
import {addDestination} from '../../dev/fakeServer/destinationRoutes';
import {addMailbox} from '../../dev/fakeServer/mailboxRoutes';
import {createTestServices, type TestServices} from '../../dev/testing/createTestServices';
import {renderApp} from '../../dev/testing/renderApp';
import type {Camera} from '../platform/Camera';
import {navigationRef} from './navigationRef';
import type {RootStackParamList, TabParamList} from './types';

type RouteName = Exclude<keyof RootStackParamList, 'Tabs'> | keyof TabParamList;

interface ScreenCase {
  /** A text of the screen's loaded state. */
  expectedText: string | RegExp;
  createParams?(services: TestServices): object;
}

const SIGN_IN_PARAMS = {email: 'owner@example.com', serverUrl: 'https://slipstack.example'};

const CAMERA: Camera = {
  requestPermission: async () => 'granted',
  getPermission: async () => 'granted',
  openSystemSettings: async () => {},
  CameraView: () => null,
};

function createDestinationParams({server, workspace}: TestServices) {
  return {destinationId: addDestination(server.state, workspace.id).id};
}

const SIGNED_OUT_CASES: Partial<Record<RouteName, ScreenCase>> = {
  SignIn: {expectedText: 'Email me a code'},
  SignInCode: {expectedText: /owner@example.com/, createParams: () => SIGN_IN_PARAMS},
  ConfirmEmail: {
    expectedText: /Yahoo/,
    createParams: () => ({...SIGN_IN_PARAMS, providerName: 'Yahoo', linkToken: 'token'}),
  },
};

const SIGNED_IN_CASES: Partial<Record<RouteName, ScreenCase>> = {
  Documents: {expectedText: 'Scan'},
  Uploads: {expectedText: 'Nothing waiting to send'},
  Support: {expectedText: 'How can we help?'},
  Settings: {expectedText: 'Leave workspace'},
  DeleteAccount: {expectedText: 'Delete my account'},
  Licences: {expectedText: 'Fonts'},
  Capture: {expectedText: 'Batch'},
  Team: {expectedText: '1 member'},
  ScopePreview: {
    expectedText: '1 of 1 in this workspace',
    createParams: () => ({
      previewScope: {userId: null, visibility: 'all', visibleMailboxIds: [], visibleTags: []},
    }),
  },
  AccessHistory: {expectedText: 'No changes yet'},
  OwnAccess: {expectedText: 'You can'},
  Mailboxes: {expectedText: /No mailbox|Connect a mailbox/},
  MailboxDetail: {
    expectedText: 'Check for new mail',
    createParams: ({server, workspace}) => ({mailboxId: addMailbox(server.state, workspace.id).id}),
  },
  ImapForm: {expectedText: 'Use SSL', createParams: () => ({})},
  Destinations: {expectedText: 'WebDAV drive', createParams: createDestinationParams},
  DestinationDetail: {expectedText: 'Send automatically', createParams: createDestinationParams},
  DestinationForm: {expectedText: 'Connect', createParams: () => ({kind: 'webdav'})},
  ErpnextAccounts: {expectedText: 'Expense account', createParams: createDestinationParams},
  DocumentDetail: {
    expectedText: 'Tags',
    createParams: ({server}) => ({documentId: server.addDocument().id}),
  },
};

function listRouteNames() {
  const {routeNames = [], routes = []} = navigationRef.getRootState() ?? {};
  const tabNames = routes[0]?.state?.routeNames ?? [];
  return {stackNames: routeNames.filter(name => name !== 'Tabs'), tabNames};
}

describe.each([
  {isSignedIn: false, cases: SIGNED_OUT_CASES},
  {isSignedIn: true, cases: SIGNED_IN_CASES},
])('with isSignedIn $isSignedIn', ({isSignedIn, cases}) => {
  it('has a case for every route', async () => {
    await renderApp(await createTestServices({isSignedIn}));

    const {stackNames, tabNames} = listRouteNames();

    expect(Object.keys(cases).sort()).toEqual([...stackNames, ...tabNames].sort());
  });

  it.each(Object.entries(cases))('renders %s', async (name, {expectedText, createParams}) => {
    const services = await createTestServices({isSignedIn, platform: {camera: CAMERA}});
    services.server.addDocument();
    const params = createParams?.(services);
    await renderApp(services);
    const isTab = listRouteNames().tabNames.includes(name);

    await act(async () =>
      navigationRef.dispatch({
        type: 'NAVIGATE',
        payload: isTab ? {name: 'Tabs', params: {screen: name}} : {name, params},
      }),
    );

    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
  });
});
