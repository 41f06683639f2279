import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useStore} from '../hooks/useStore';
import type {Services} from '../services/createServices';
import {AppThemeProvider, makeStyles} from '../theme';
import {ServicesContext} from './ServicesContext';
import {SheetTransitionProvider} from './SheetTransitionContext';
import {ToastProvider} from './ToastContext';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

function RootView({children}: {children: ReactNode}): ReactElement {
  return <GestureHandlerRootView style={useStyles().root}>{children}</GestureHandlerRootView>;
}

export function AppProviders({services, children}: AppProvidersProps): ReactElement {
  const appearance = useStore(services.appearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <AppThemeProvider mode={appearance === 'system' ? systemMode : appearance}>
          <RootView>
            <SheetTransitionProvider>
              <ToastProvider>{children}</ToastProvider>
            </SheetTransitionProvider>
          </RootView>
        </AppThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const useStyles = makeStyles(({colors}) => ({root: {flex: 1, backgroundColor: colors.card}}));
