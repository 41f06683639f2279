/** Returns a function that calls `loadValue` once, on first use. */
export function createLazyLoader<Value>(loadValue: () => Promise<Value>): () => Promise<Value> {
  let value: Promise<Value> | undefined;
  return () => (value ??= loadValue());
}
