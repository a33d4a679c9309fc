import { createContext, useCallback, useState } from 'react';

/** An overlay calls this as it opens, and calls what that returns as it closes. */
export const OverlayHold = createContext(null);

/** Follows `value`, except while an overlay under `<OverlayHold value={hold}>` is open. */
export function useSteady(value) {
  const [steady, setSteady] = useState(value);
  const [open, setOpen] = useState(0);
  const hold = useCallback(() => {
    setOpen((count) => count + 1);
    return () => setOpen((count) => count - 1);
  }, []);
  if (open === 0 && steady !== value) setSteady(value);
  return [steady, hold];
}
