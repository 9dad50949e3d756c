export type ThunkExtra = {flushStorage: () => Promise<void>};

/** Writes every changed slice now, throttled or not. */
export function flushStorage() {
  return (_dispatch: unknown, _getState: unknown, extra: ThunkExtra) => extra.flushStorage();
}
