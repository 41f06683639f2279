/** Returns the value that the share `quantile` of `values` is below, or 0 for no values. */
export function getQuantile(values: number[], quantile: number): number {
  return Float32Array.from(values).sort()[Math.floor(quantile * values.length)] ?? 0;
}
