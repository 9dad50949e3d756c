import {getRetryDelayMs} from './eventSocket';

it.each([
  [1, 500, 1000],
  [3, 2000, 4000],
  [5000, 15_000, 30_000],
])('delays the retry after failure %i by %i to %i ms', (failureCount, minDelayMs, maxDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  const delaysMs = [getRetryDelayMs(failureCount), getRetryDelayMs(failureCount)];

  expect(delaysMs).toEqual([minDelayMs, maxDelayMs]);
});
