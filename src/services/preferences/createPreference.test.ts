import {createTestServices} from '../../../dev/testing/createTestServices';

it('keeps a preference across sign-out and a restart', async () => {
  const {appearance, session, restartApp} = await createTestServices();
  await appearance.setValue('dark');
  await session.signOut();

  expect((await restartApp()).appearance.getState()).toBe('dark');
});

it('uses the default when the stored value is unreadable', async () => {
  const {platform, restartApp} = await createTestServices();
  await platform.keyValueStorage.setItem('preferences/appearance', '{"formatVersion":1,"val');

  expect((await restartApp()).appearance.getState()).toBe('system');
});
