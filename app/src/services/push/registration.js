import { SECOND } from '#rules/koreaTime.js';
import { usePush } from '../../stores/push';
import { http } from '../http';
import { backoff } from '../random';

/** Tells the server whether this sign-in takes notifications, until it has heard. */
export function keepRegistered(service) {
  let timer;
  let stopped = false;

  async function register() {
    await http.post('/me/push-tokens', { token: await service.register() });
    service.catchUp();
  }

  async function tell(attempt = 0) {
    clearTimeout(timer);
    const { permission } = usePush.getState();
    try {
      if (permission === 'granted') await register();
      // Withdrawn in the system's settings, which also ends the texts and e-mails.
      if (permission === 'denied') await http.delete('/me/push-tokens/current');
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
