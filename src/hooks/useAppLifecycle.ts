import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {runDetached} from '../utils/logError';

/** Starts what runs only while the app has a user interface, and reports the foreground. */
export function useAppLifecycle(): void {
  const {events, foreground, platform, runBackgroundTask, session} = useServices();

  useEffect(() => events.startListening(), [events]);

  useEffect(() => {
    // A background wake on a locked device may have started this runtime without the token.
    session.restoreSession();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        foreground.emit();
      }
    });
    return () => subscription.remove();
  }, [foreground, session]);

  useEffect(() => {
    runDetached(
      'Scheduling the background task',
      platform.backgroundTasks.schedulePeriodicTask(runBackgroundTask),
    );
  }, [platform, runBackgroundTask]);
}
