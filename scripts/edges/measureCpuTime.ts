const REPETITION_COUNT = 3;

/** Returns the result of `operation` and the CPU time of its fastest repetition. */
export function measureCpuTime<Result>(operation: () => Result): {
  result: Result;
  durationMs: number;
} {
  const runs = Array.from({length: REPETITION_COUNT}, () => {
    const start = process.cpuUsage();
    const result = operation();
    const {user, system} = process.cpuUsage(start);
    return {result, durationMs: (user + system) / 1000};
  });
  return runs.reduce((fastest, run) => (run.durationMs < fastest.durationMs ? run : fastest));
}
