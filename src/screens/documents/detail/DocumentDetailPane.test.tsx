import {createTestServices} from '../../../../dev/testing/createTestServices';
import {
  getInput,
  pressButton,
  runAndSettle,
  typeText,
} from '../../../../dev/testing/detailFixtures';
import {renderApp} from '../../../../dev/testing/renderApp';
import {setUpQueueTests} from '../../../../dev/testing/uploadFixtures';

jest.mock('../../../hooks/useIsWideLayout', () => ({useIsWideLayout: () => true}));
setUpQueueTests();

it.each([
  ['Keep editing', 'Unsaved'],
  ['Discard changes', 'Second Vendor'],
])('after choosing another row and "%s" shows the vendor %s', async (choice, vendorName) => {
  const services = await createTestServices();
  services.server.addDocument({vendorName: 'First Vendor'});
  services.server.addDocument({vendorName: 'Second Vendor'});
  await renderApp(services);
  await runAndSettle(() => {});
  await pressButton(/^First Vendor/);
  typeText('Vendor', 'Unsaved');

  await pressButton(/^Second Vendor/);
  await pressButton(choice);

  expect(getInput('Vendor')).toHaveDisplayValue(vendorName);
});
