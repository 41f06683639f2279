import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {MINIMAL_GRANT} from '../../../server/src/domain/policy';
import {renderApp} from '../../../dev/testing/renderApp';
import {changeRole, createTeamServices, pressTexts} from '../../../dev/testing/teamFixtures';

type TeamServices = Awaited<ReturnType<typeof createTeamServices>>;

async function openSettings(services: TeamServices) {
  await renderApp(services);
  fireEvent.press(screen.getByLabelText('Settings'));
  return services;
}

async function openTeam(services?: TeamServices) {
  const openedServices = await openSettings(services ?? (await createTeamServices()));
  await pressTexts('Team');
  return openedServices;
}

async function createServicesWithInvitation() {
  const services = await createTeamServices();
  await services.team.inviteMember(services.workspace.id, 'new@example.com', MINIMAL_GRANT);
  return services;
}

async function typeAddress(email: string) {
  await pressTexts('Invite someone');
  fireEvent.changeText(await screen.findByLabelText('Their email address'), email);
}

describe('inviting', () => {
  it('sends the chosen role and tags', async () => {
    const {server} = await openTeam();
    await typeAddress(' New@Example.com ');
    await pressTexts('Accountant', 'Chosen tags');
    fireEvent.changeText(screen.getByLabelText('Find or add a tag'), ' Travel');

    await pressTexts('Add “travel”', 'Send invitation');

    await screen.findByText('1 pending invitation');
    expect(server.state.sentInvitations).toMatchObject([
      {email: 'new@example.com', role: 'accountant', visibility: 'tags', visibleTags: ['travel']},
    ]);
  });

  it('starts the next invitation with an empty form', async () => {
    await openTeam();
    await typeAddress('new@example.com');

    await pressTexts('Send invitation');

    await screen.findByText('You’ve invited new@example.com.');
    await pressTexts('Invite someone');
    expect(await screen.findByLabelText('Their email address')).toHaveDisplayValue('');
  });

  it('requires a tag for the scope of chosen tags', async () => {
    await openTeam();
    await typeAddress('new@example.com');

    await pressTexts('Chosen tags', 'Send invitation');

    expect(await screen.findByText('Choose at least one tag.')).toBeOnTheScreen();
  });

  it('names an address that is already in the team', async () => {
    await openTeam();
    await typeAddress('member@example.com');

    await pressTexts('Send invitation');

    expect(await screen.findByText('This person is already in the team.')).toBeOnTheScreen();
  });

  it('keeps the address after a failed request', async () => {
    const {server} = await openTeam();
    server.failRequests('POST /invitations', 'network_error');
    await typeAddress('new@example.com');

    await pressTexts('Send invitation');

    await screen.findByText(/Can’t reach the server/);
    expect(screen.getByDisplayValue('new@example.com')).toBeOnTheScreen();
  });
});

describe('an open invitation', () => {
  it('shows a rejected mail as soon as the server reports it', async () => {
    const {server, workspace} = await openTeam(await createServicesWithInvitation());
    await screen.findByText('new@example.com');

    server.state.sentInvitations[0]!.invitationMailError = 'rejected';
    act(() => server.publishEvent({type: 'members.changed', workspaceId: workspace.id}));

    expect(await screen.findByText(/The email was rejected/)).toBeOnTheScreen();
  });

  it('is renewed by a resend after its expiry', async () => {
    const services = await createServicesWithInvitation();
    services.server.state.sentInvitations[0]!.isExpired = true;
    await openTeam(services);

    await pressTexts(/Expired on/, 'Resend invitation');

    expect(await screen.findByText(/Expires on/)).toBeOnTheScreen();
  });

  it('is revoked after a confirmation', async () => {
    const {server} = await openTeam(await createServicesWithInvitation());

    await pressTexts('new@example.com', 'Revoke invitation', 'Revoke');

    await screen.findByText('Invitation revoked.');
    expect(server.state.sentInvitations).toEqual([]);
  });
});

describe('changing access', () => {
  it('limits a demoted admin to their own uploads by default', async () => {
    const services = await createTeamServices();
    Object.assign(services.member, {role: 'admin', visibility: 'all'});
    await openTeam(services);

    await pressTexts('Demo Member', 'Change role or access', 'Accountant', 'Save');

    await screen.findByText('Access changed for Demo Member.');
    expect(services.member).toMatchObject({role: 'accountant', visibility: 'own'});
  });

  it('hands over ownership', async () => {
    const {member, session} = await openTeam();

    await pressTexts('Demo Member', 'Hand over ownership', 'Hand over');

    await waitFor(() => expect(session.getState().workspaces?.[0]?.role).toBe('admin'));
    expect(member.role).toBe('owner');
  });

  it('offers an admin no handover', async () => {
    await openTeam(await createTeamServices({role: 'admin'}));

    await pressTexts('Demo Member');

    await screen.findByText('Remove from team');
    expect(screen.queryByText('Hand over ownership')).toBeNull();
  });
});

describe('the Team screen', () => {
  it('offers Retry when the list fails to load', async () => {
    const services = await createTeamServices();
    services.server.failRequests('GET /memberships', 'service_unavailable', 1);
    await openTeam(services);

    await pressTexts('Retry');

    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });

  it('hides the team and its open sheet when the caller is demoted', async () => {
    const services = await openTeam();
    await typeAddress('new@example.com');

    await changeRole(services, 'member');

    await screen.findByText('For owners and admins');
    expect(screen.queryByText(/Demo Member|Send invitation/)).toBeNull();
  });
});

describe('Settings', () => {
  it('describes the scope of a member', async () => {
    const visibleTags = ['office', 'payroll', 'travel'];
    await openSettings(await createTeamServices({role: 'member', visibility: 'tags', visibleTags}));

    await pressTexts('Your access');

    expect(
      await screen.findByText(
        'You see your own uploads and documents tagged office, payroll or travel.',
      ),
    ).toBeOnTheScreen();
  });

  it('lets a member leave, without a removal notice', async () => {
    const {session, team} = await openSettings(await createTeamServices({role: 'member'}));

    await pressTexts('Leave workspace', 'Leave');

    await screen.findByText('You’ve left Demo Studio.');
    expect(session.getState().workspaces).toEqual([]);
    expect(team.removalNotices.getState()).toEqual([]);
  });

  it('asks the only owner to hand over before leaving', async () => {
    await openSettings(await createTeamServices());

    await pressTexts('Leave workspace');

    expect(await screen.findByText('Hand over ownership first')).toBeOnTheScreen();
  });
});
