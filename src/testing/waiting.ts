import {act, waitFor} from '@testing-library/react-native';

import type {AppStore} from '@/store';

/** Advances the fake clock, and renders the updates that its timers cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until no request is pending and the last response is rendered. */
export async function waitForIdleApi(store: AppStore): Promise<void> {
  await waitFor(() => {
    const {queries, mutations} = store.getState().api;
    const statuses = Object.values({...queries, ...mutations}).map(request => request?.status);
    expect(statuses).not.toContain('pending');
  });
  // Redux Toolkit batches RTK Query's store notifications until the next frame.
  await advanceTime(100);
}
