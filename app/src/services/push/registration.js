import { SECOND } from '#rules/koreaTime.js';
import { usePush } from '../../stores/push';
import { http } from '../http';
import { backoff } from '../random';

/** Tells the server whether this sign-in takes notifications, until it has heard. */
export function keepRegistered(service) {
  let timer;
  let stopped = false;

  async function tell(attempt = 0) {
    clearTimeout(timer);
    if (stopped || usePush.getState().permission !== 'granted') return;
    try {
      await http.post('/me/push-tokens', { token: await service.register() });
      service.catchUp();
    } catch {
      if (!stopped) timer = setTimeout(() => tell(attempt + 1), backoff(attempt, 15 * SECOND));
    }
  }

  tell();
  const stop = usePush.subscribe((now, before) => now.permission !== before.permission && tell());

  return () => {
    stopped = true;
    clearTimeout(timer);
    stop();
  };
}
