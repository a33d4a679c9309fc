import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onForegroundChange } from '../../../services/foreground';
import { locationPermission } from '../../../services/location';
import { useLocation } from '../../../stores/location';

/** `{permission, position}`, renewed whenever the screen comes to the front. It never prompts. */
export function useWhereabouts() {
  useFocusEffect(
    useCallback(() => {
      locationPermission.status();
      return onForegroundChange((foreground) => foreground && locationPermission.status());
    }, []),
  );
  return useLocation();
}
