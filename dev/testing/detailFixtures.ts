import {act, fireEvent, screen} from '@testing-library/react-native';
import type {ExtractionOutcome} from '../../server/src/domain/extractionResult';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {FakeDocument} from '../fakeServer/documents';
import {createTestServices, type TestServices} from './createTestServices';
import {renderApp} from './renderApp';
import {advanceTime} from './uploadFixtures';

const ANIMATION_TIME_MS = 300;

export interface OpenDetail {
  services: TestServices;
  document: FakeDocument;
}

/** Runs `action`, then the work and the sheet animations that it starts. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await advanceTime();
  });
  await act(() => advanceTime(ANIMATION_TIME_MS));
  await act(() => advanceTime());
}

export function navigateToDetail(documentId: string): Promise<void> {
  return runAndSettle(() => navigationRef.navigate('DocumentDetail', {documentId}));
}

/** Renders the app with the detail of a new document open. Requires fake timers. */
export async function openDetail(
  overrides: Partial<FakeDocument> = {},
  outcome?: ExtractionOutcome,
  testServices?: TestServices,
): Promise<OpenDetail> {
  const services = testServices ?? (await createTestServices());
  const document = services.server.addDocument(overrides, outcome);
  await renderApp(services);
  await navigateToDetail(document.id);
  return {services, document};
}

export function pressButton(name: string | RegExp): Promise<void> {
  const button = screen.getAllByRole('button', {name}).at(-1)!;
  return runAndSettle(() => fireEvent.press(button));
}

export function getInput(label: string): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText(label, {exact: true});
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(getInput(label), text);
}

export function getRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}
