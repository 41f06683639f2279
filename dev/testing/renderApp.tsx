import {act, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {App} from '../../src/App';
import {AppProviders} from '../../src/context/AppProviders';
import {createTestServices, type TestServices} from './createTestServices';

/** Renders the whole app, by default signed in as the owner of one empty workspace. */
export async function renderApp(services?: TestServices): Promise<TestServices> {
  const testServices = services ?? (await createTestServices());
  render(<App services={testServices} />);
  await act(async () => {});
  return testServices;
}

/** Renders one component with the services, theme, sheet and toast providers, and no navigator. */
export async function renderComponent(
  element: ReactElement,
  services?: TestServices,
): Promise<TestServices> {
  const testServices = services ?? (await createTestServices());
  render(element, {
    wrapper: ({children}) => <AppProviders services={testServices}>{children}</AppProviders>,
  });
  await act(async () => {});
  return testServices;
}
