import dayjs, {type Dayjs} from 'dayjs';
import {useEffect, useReducer} from 'react';

/** Counts down from the clock, not from ticks, because timers pause while the app is inactive. */
export function useSecondsUntil(deadline: Dayjs): number {
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil(deadline.diff(dayjs(), 'second', true)));
  const isCounting = remainingSeconds > 0;

  useEffect(() => {
    if (isCounting) {
      const timer = setInterval(forceRender, 1000);
      return () => clearInterval(timer);
    }
  }, [isCounting]);

  return remainingSeconds;
}
