import {configureStore, createSlice} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import * as z from 'zod/mini';

import {persistSlice} from './persistSlice';

const counterSlice = createSlice({
  name: 'counter',
  initialState: {count: 0},
  reducers: {incrementCount: state => ({count: state.count + 1})},
});
const {incrementCount} = counterSlice.actions;

const VERSION_1_ROW = JSON.stringify({count: '7', _persist: '{"version":1}'});

type Options = Partial<Parameters<typeof persistSlice<{count: number}>>[1]>;

async function startCounterStore(getItem: () => Promise<string | null>, options: Options = {}) {
  const setItem = jest.fn();
  const reducer = persistSlice(counterSlice, {
    schema: z.object({count: z.number()}),
    version: 1,
    storage: {getItem, setItem, removeItem: jest.fn()},
    ...options,
  });
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware => getDefaultMiddleware({serializableCheck: false}),
  });
  persistStore(store);
  await jest.runAllTimersAsync();
  return {store, setItem};
}

const rejectRead = () => Promise.reject(new Error('database is locked'));

it('writes nothing after a failed read', async () => {
  const {setItem} = await startCounterStore(rejectRead);

  expect(setItem).not.toHaveBeenCalled();
});

it('writes a change that follows a failed read', async () => {
  const {store, setItem} = await startCounterStore(rejectRead);

  store.dispatch(incrementCount());
  await jest.runAllTimersAsync();

  expect(setItem).toHaveBeenCalledWith('persist:counter', expect.stringContaining('"count":"1"'));
});

it('waits for a read that takes 10 s', async () => {
  const {store} = await startCounterStore(
    () => new Promise(resolve => setTimeout(() => resolve(VERSION_1_ROW), 10_000)),
  );

  expect(store.getState().count).toBe(7);
});

it('migrates an earlier version', async () => {
  const {store} = await startCounterStore(async () => VERSION_1_ROW, {
    version: 2,
    migrations: {2: state => state && {...state, count: 70}},
  });

  expect(store.getState().count).toBe(70);
});

it('writes the changes within throttleMs once', async () => {
  const {store, setItem} = await startCounterStore(async () => null, {throttleMs: 5000});
  setItem.mockClear();

  for (let changeCount = 0; changeCount < 10; changeCount++) {
    store.dispatch(incrementCount());
    jest.advanceTimersByTime(400);
  }
  await jest.runAllTimersAsync();

  expect(setItem).toHaveBeenCalledTimes(1);
});
