import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** The overlays that are open, in the order opened. */
const useOpen = create(() => ({ ids: [] }));

export const useAnyOverlay = () => useOpen(({ ids }) => ids.length > 0);

/** Counts its caller as an open overlay, and says whether no other covers it. */
export function useTopmost() {
  const id = useId();
  useLayoutEffect(() => {
    useOpen.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpen.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOpen(({ ids }) => ids.at(-1) === id || !ids.includes(id));
}
