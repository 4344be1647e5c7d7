/** Sets bit n for each selected value that equals `values[n]`. */
export function toBitMask<Value>(values: readonly Value[], selection: readonly Value[]): number {
  return selection.reduce((mask, value) => mask | (1 << values.indexOf(value)), 0);
}

/** Lists every mask of `bitCount` bits that contains all bits of `requiredMask`. */
export function listSupersetMasks(requiredMask: number, bitCount: number): number[] {
  const allMasks = Array.from({ length: 2 ** bitCount }, (_, mask) => mask);
  return allMasks.filter((mask) => (mask & requiredMask) === requiredMask);
}
