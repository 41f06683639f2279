import {screen} from '@testing-library/react-native';
import {BackHandler, Dimensions} from 'react-native';
import {createTestServices} from '../../../../dev/testing/createTestServices';
import {
  getInput,
  getRouteName,
  pressButton,
  runAndSettle,
  typeText,
} from '../../../../dev/testing/detailFixtures';
import {renderApp} from '../../../../dev/testing/renderApp';
import {setUpQueueTests} from '../../../../dev/testing/uploadFixtures';

const NARROW_WIDTH = 390;
const WIDE_WIDTH = 1180;

setUpQueueTests();

function resizeWindow(width: number) {
  return runAndSettle(() => Dimensions.set({window: {...Dimensions.get('window'), width}}));
}

async function editFirstDocument(width: number) {
  await resizeWindow(width);
  const services = await createTestServices();
  services.server.addDocument({vendorName: 'First Vendor'});
  services.server.addDocument({vendorName: 'Second Vendor'});
  await renderApp(services);
  await runAndSettle(() => {});
  await pressButton(/^First Vendor/);
  typeText('Vendor', 'Unsaved');
}

it.each([
  ['Keep editing', 'Unsaved'],
  ['Discard changes', 'Second Vendor'],
])('after choosing another row and "%s" shows the vendor %s', async (choice, vendorName) => {
  await editFirstDocument(WIDE_WIDTH);

  await pressButton(/^Second Vendor/);
  await pressButton(choice);

  expect(getInput('Vendor')).toHaveDisplayValue(vendorName);
});

it.each([
  [WIDE_WIDTH, NARROW_WIDTH, 'DocumentDetail'],
  [NARROW_WIDTH, WIDE_WIDTH, 'Documents'],
])('keeps unsaved input from %d dp to %d dp, on %s', async (width, nextWidth, routeName) => {
  await editFirstDocument(width);

  await resizeWindow(nextWidth);

  expect(getRouteName()).toBe(routeName);
  expect(getInput('Vendor')).toHaveDisplayValue('Unsaved');
});

it('asks about unsaved input on Android’s back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await editFirstDocument(WIDE_WIDTH);

  await runAndSettle(() => addListener.mock.lastCall?.[1]());

  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
});
