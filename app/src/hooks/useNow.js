import { useEffect, useState } from 'react';
import { SECOND } from '#rules/koreaTime.js';
import { onForegroundChange } from '../services/foreground';

/** The time, for whatever changes by the clock alone: a slot that starts, an alert that expires. */
export function useNow(everyMs = 15 * SECOND) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const stop = onForegroundChange(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [everyMs]);
  return now;
}
