import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundTask, BackgroundTasks} from '../BackgroundTasks';

const MINIMUM_INTERVAL_MINUTES = 15;

interface FetchEvent {
  taskId: string;
  timeout: boolean;
}

/** Returns a handler that runs `task`, aborts it on a timeout event and always reports its end. */
function createEventHandler(task: BackgroundTask): (event: FetchEvent) => Promise<void> {
  const controllersByTaskId = new Map<string, AbortController>();

  return async ({taskId, timeout}) => {
    if (timeout) {
      controllersByTaskId.get(taskId)?.abort();
      BackgroundFetch.finish(taskId);
      return;
    }
    const controller = new AbortController();
    controllersByTaskId.set(taskId, controller);
    try {
      await task(controller.signal);
    } finally {
      controllersByTaskId.delete(taskId);
      if (!controller.signal.aborted) {
        BackgroundFetch.finish(taskId);
      }
    }
  };
}

/** Registers `task` for wakes on Android while the app has no activity. */
export function registerHeadlessTask(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(createEventHandler(task));
}

export function createBackgroundTasks(): BackgroundTasks {
  return {
    async schedulePeriodicTask(task) {
      const handleEvent = createEventHandler(task);
      try {
        await BackgroundFetch.configure(
          {
            minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
            requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
            enableHeadless: true,
            startOnBoot: true,
            stopOnTerminate: false,
          },
          taskId => handleEvent({taskId, timeout: false}),
          taskId => handleEvent({taskId, timeout: true}),
        );
      } catch (error) {
        // iOS rejects when the user has turned off Background App Refresh, which is not a fault.
        if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
          throw error;
        }
      }
    },
  };
}
