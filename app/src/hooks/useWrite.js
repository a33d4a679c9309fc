import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useRef } from 'react';
import Toast from 'react-native-toast-message';
import { refreshReads } from '../services/cache';
import { http } from '../services/http';
import { randomId } from '../services/random';
import { useErrorText } from './useErrorText';
import { useOnline } from './useStatus';

/**
 * A call that changes something. `request(input)` gives its axios config, a POST unless it says
 * otherwise. It is sent at once or not at all, and its outcome refreshes what is on screen.
 * With `toast` a failure is announced; otherwise the screen shows `errorText`.
 */
export function useWrite(request, { onSuccess, onError, toast } = {}) {
  const online = useOnline();
  const errorText = useErrorText();
  const running = useRef(false);
  const attempt = useRef(null);

  // Repeating a call that got no clear answer reuses its key, so it takes effect only once.
  function keyFor(config) {
    const call = JSON.stringify(config);
    if (attempt.current?.call !== call) attempt.current = { call, key: randomId() };
    return attempt.current.key;
  }

  const mutation = useMutation({
    mutationFn(input) {
      const config = { method: 'post', ...request(input) };
      return http.request({
        ...config,
        headers: {
          'Idempotency-Key': keyFor(config),
          // Left alone, axios labels an empty body as a form on phones.
          ...(config.data === undefined && { 'Content-Type': false }),
          ...config.headers,
        },
      });
    },
    async onSuccess(response, input) {
      attempt.current = null;
      await onSuccess?.(response.data, input, response);
      refreshReads();
    },
    onError(error, input) {
      if (isCancel(error)) return;
      if (!error.inconclusive) attempt.current = null;
      if (toast) Toast.show({ type: 'error', text1: errorText(error) });
      onError?.(error, input);
      // A refusal usually means that the screen was out of date.
      if ([404, 409].includes(error.status)) refreshReads();
    },
    onSettled() {
      running.current = false;
    },
  });

  return {
    run(input) {
      if (running.current) return;
      running.current = true;
      mutation.mutate(input);
    },
    busy: mutation.isPending,
    succeeded: mutation.isSuccess,
    disabled: !online,
    error: mutation.error,
    errorText: errorText(mutation.error),
    reset: mutation.reset,
  };
}
