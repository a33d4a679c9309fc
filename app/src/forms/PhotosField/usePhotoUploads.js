import { useEffect, useEffectEvent, useState } from 'react';
import { photoPermission, pickPhotos } from '../../services/photoPicker';
import { uploadPhoto } from '../../services/photoUpload';

/**
 * Picks photos and uploads them one by one, adding each address to `value` through `onChange`.
 * One that fails stays in `pending`, with its `error`, until it is retried or discarded.
 */
export function usePhotoUploads({ value, onChange, max, error }) {
  const [pending, setPending] = useState([]);
  const [picking, setPicking] = useState(false);
  const [explaining, setExplaining] = useState(false);
  const [notice, setNotice] = useState(null);
  const next = pending.find((photo) => !photo.error);
  const room = max - value.length - pending.length;

  const discard = (photo) => setPending((all) => all.filter((each) => each !== photo));

  const settle = useEffectEvent((photo, { url, failure }) => {
    if (url) {
      discard(photo);
      onChange([...value, url]);
    } else {
      setPending((all) => all.map((each) => (each === photo ? { ...each, error: failure } : each)));
    }
  });

  useEffect(() => {
    if (!next) return undefined;
    const upload = new AbortController();
    const finish = (outcome) => !upload.signal.aborted && settle(next, outcome);
    uploadPhoto(next, upload.signal).then(
      (url) => finish({ url }),
      (failure) => finish({ failure }),
    );
    return () => upload.abort();
  }, [next]);

  async function pickIf(permission) {
    if (permission !== 'granted') return setNotice('refused');
    setPicking(true);
    try {
      const picked = await pickPhotos(room);
      // A browser's picker knows no limit.
      setNotice(picked.length > room ? 'tooMany' : null);
      setPending((all) => [...all, ...picked.slice(0, room)]);
    } catch {
      setNotice('unreadable');
    }
    setPicking(false);
  }

  return {
    value,
    max,
    error,
    room,
    pending,
    notice,
    explaining,
    picking,
    busy: Boolean(next),
    failed: pending.some((photo) => photo.error),
    discard,
    discardAll: () => setPending([]),
    retry: () =>
      setPending((all) => all.map((each) => (each.error ? { ...each, error: null } : each))),
    remove: (url) => onChange(value.filter((each) => each !== url)),
    moveToFront: (url) => onChange([url, ...value.filter((each) => each !== url)]),
    async pick() {
      const permission = await photoPermission.status();
      if (permission === 'undetermined') setExplaining(true);
      else await pickIf(permission);
    },
    async answer(agreed) {
      setExplaining(false);
      if (agreed) await pickIf(await photoPermission.request());
    },
  };
}
