import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { onForegroundChange } from '../../../services/foreground';

const unavailable = () => 'unavailable';

/**
 * A device permission's `state`, undefined until it is known, and `request` to ask for it. It is
 * read again on each return to the app, which is how a change in the system's settings arrives.
 */
export function usePermissionState(permission) {
  const [state, setState] = useState();
  useFocusEffect(
    useCallback(() => {
      const read = () => permission.status().catch(unavailable).then(setState);
      read();
      return onForegroundChange((inFront) => inFront && read());
    }, [permission]),
  );
  return { state, request: () => permission.request().catch(unavailable).then(setState) };
}
