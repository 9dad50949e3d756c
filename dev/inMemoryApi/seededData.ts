export const SEED_TIMESTAMP = '2027-01-08T10:00:00Z';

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
