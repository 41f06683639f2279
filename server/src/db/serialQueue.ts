export interface SerialQueue {
  /** Calls `task` once every earlier task with the same `key` has settled. */
  runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
}

/** Lets transactions that need the same lock wait without each holding a pooled connection. */
export function createSerialQueue(): SerialQueue {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    async runTask(key, task) {
      const result = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
      lastTasks.set(key, result);
      try {
        return await result;
      } finally {
        if (lastTasks.get(key) === result) {
          lastTasks.delete(key);
        }
      }
    },
  };
}
