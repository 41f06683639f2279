/** Must settle soon after `signal` aborts, which happens when the system's time budget ends. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundTasks {
  /** Runs `task` whenever the system wakes the app: at most every 15 minutes, for about 30 s. */
  schedulePeriodicTask(task: BackgroundTask): Promise<void>;
}
