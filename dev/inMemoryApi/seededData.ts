const resetCallbacks: (() => void)[] = [];

/** Returns mutable data that resetSeededData restores to a fresh `createSeed()`. */
export function createSeededData<Data extends object>(createSeed: () => Data): Data {
  const data = createSeed();
  resetCallbacks.push(() => Object.assign(data, createSeed()));
  return data;
}

export function resetSeededData(): void {
  resetCallbacks.forEach(resetData => resetData());
}
