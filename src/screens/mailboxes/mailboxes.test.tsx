import {act, fireEvent, screen} from '@testing-library/react-native';
import {createConsentLink} from '../../../dev/fakeServer/consentRoutes';
import {addMailbox} from '../../../dev/fakeServer/mailboxRoutes';
import {renderApp} from '../../../dev/testing/renderApp';
import {getPermissions} from '../../../server/src/domain/policy';
import {navigationRef} from '../../navigation/navigationRef';
import type {MailboxDetail} from '../../services/mailboxes/createMailboxService';
import {imapFormSchema} from './imapFormSchema';

const RUNNING_BACKFILL = {
  from: '2025-01-01',
  to: '2025-06-30',
  state: 'running',
  found: 1,
  scannedCount: 10,
  totalCount: 40,
} as const;

async function openMailbox(overrides: Partial<MailboxDetail>) {
  const services = await renderApp();
  const mailbox = addMailbox(services.server.state, services.workspace.id, overrides);
  act(() => navigationRef.navigate('MailboxDetail', {mailboxId: mailbox.id}));
  await screen.findByText(/Last checked/);
  return {...services, mailbox};
}

it('updates the progress of a backfill on an event', async () => {
  const {server, mailbox} = await openMailbox({backfill: RUNNING_BACKFILL});

  mailbox.backfill = {...RUNNING_BACKFILL, found: 7};
  act(() => server.publishEvent({type: 'mailbox.changed', workspaceId: mailbox.workspaceId}));

  expect(await screen.findByText('7 invoices found')).toBeOnTheScreen();
});

it('shows what a cancelled backfill found', async () => {
  await openMailbox({backfill: {...RUNNING_BACKFILL}});

  fireEvent.press(screen.getByRole('button', {name: 'Cancel the search'}));

  expect(await screen.findByText('Cancelled after finding 1 new invoice')).toBeOnTheScreen();
});

it('removes a disconnected mailbox from the list', async () => {
  const {server, workspace} = await renderApp();
  addMailbox(server.state, workspace.id, {state: 'disconnected'});
  act(() => navigationRef.navigate('Mailboxes'));
  fireEvent.press(await screen.findByText(/Last checked/));

  fireEvent.press(await screen.findByText('Remove from the list'));

  expect(await screen.findByText('Get invoices from your inbox')).toBeVisible();
});

it('opens the consent page from Reconnect', async () => {
  await openMailbox({state: 'error', errorCode: 'authorization_expired'});

  fireEvent.press(screen.getByRole('button', {name: 'Reconnect'}));

  expect(await screen.findByText('outlook.example')).toBeOnTheScreen();
});

it("connects Gmail when the app was killed while Google's page was open", async () => {
  const {device, restartApp} = await openMailbox({provider: 'gmail', state: 'disconnected'});
  fireEvent.press(screen.getByRole('button', {name: 'Reconnect'}));
  await screen.findByText('Carry on in your browser');
  screen.unmount();

  device.browser.setInitialLink(createConsentLink('books@example.com'));
  await renderApp(await restartApp());

  expect(await screen.findByText('books@example.com is connected.')).toBeOnTheScreen();
});

it('fills in the IMAP form from Reconnect', async () => {
  const imapAccount = {host: 'imap.example.com', port: 993, useSsl: true, user: 'books'};
  await openMailbox({provider: 'imap', imapAccount, state: 'disconnected'});

  fireEvent.press(screen.getByRole('button', {name: 'Reconnect'}));

  expect(await screen.findByLabelText('IMAP server')).toHaveDisplayValue('imap.example.com');
});

it('asks before it discards a half-filled IMAP form', async () => {
  await renderApp();
  act(() => navigationRef.navigate('ImapForm', {}));
  fireEvent.changeText(await screen.findByLabelText('IMAP server'), 'imap.example.com');

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Discard these details?')).toBeOnTheScreen();
});

it('loads the list on Retry', async () => {
  const {server} = await renderApp();
  server.failRequests('GET /mailboxes', 'network_error', 1);
  act(() => navigationRef.navigate('Mailboxes'));

  fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Get invoices from your inbox')).toBeOnTheScreen();
});

it('hides an open mailbox from a user who loses the admin role', async () => {
  const {server} = await openMailbox({});

  Object.assign(server.workspace, {role: 'member', permissions: getPermissions('member')});
  act(() => server.publishEvent({type: 'access.changed'}));

  expect(await screen.findByText('For owners and admins')).toBeOnTheScreen();
});

it('accepts a server that is pasted as a URL', () => {
  const values = {
    user: 'a',
    password: 'b',
    host: ' imaps://imap.example.com/ ',
    port: '993',
    useSsl: true,
  };

  expect(imapFormSchema.parse(values)).toMatchObject({host: 'imap.example.com', port: 993});
});
