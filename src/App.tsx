import type {ReactElement} from 'react';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components';
import {AppProviders} from './context/AppProviders';
import {useAppLifecycle} from './hooks/useAppLifecycle';
import {AppNavigation} from './navigation/AppNavigation';
import {ConsentOverlay} from './screens/consent/ConsentOverlay';
import type {Services} from './services/createServices';

function AppContent(): ReactElement {
  useAppLifecycle();
  return (
    <ErrorBoundary>
      <AppNavigation />
      <ConsentOverlay />
    </ErrorBoundary>
  );
}

export function App({services}: {services: Services}): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppProviders services={services}>
        <AppContent />
      </AppProviders>
    </SafeAreaProvider>
  );
}
