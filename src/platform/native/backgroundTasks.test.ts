import BackgroundFetch from 'react-native-background-fetch';
import {registerHeadlessTask} from './backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  __esModule: true,
  default: {finish: jest.fn(), registerHeadlessTask: jest.fn()},
}));

function registerTask(task) {
  jest.clearAllMocks();
  registerHeadlessTask(task);
  return BackgroundFetch.registerHeadlessTask.mock.calls[0][0];
}

it('reports the end of a task that failed', async () => {
  const handleEvent = registerTask(() => Promise.reject(new Error('storage failure')));

  await expect(handleEvent({taskId: 'wake', timeout: false})).rejects.toThrow('storage failure');

  expect(BackgroundFetch.finish.mock.calls).toEqual([['wake']]);
});

it('aborts the task and reports its end once on a timeout', async () => {
  const handleEvent = registerTask(
    signal => new Promise(resolve => signal.addEventListener('abort', resolve)),
  );
  const completion = handleEvent({taskId: 'wake', timeout: false});

  await handleEvent({taskId: 'wake', timeout: true});
  await completion;

  expect(BackgroundFetch.finish.mock.calls).toEqual([['wake']]);
});
