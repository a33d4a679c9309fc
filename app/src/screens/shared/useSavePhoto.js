import { useState } from 'react';
import { photoSavePermission, savePhoto } from '../../services/photoSaver';

/** `step` is `explaining`, `saving` or an outcome, and holds only for the photo that it is about. */
export function useSavePhoto(uri) {
  const [progress, setProgress] = useState({});
  const setStep = (step) => setProgress({ uri, step });

  async function saveWith(permissionCheck) {
    setStep('saving');
    try {
      const permission = await permissionCheck();
      if (permission === 'undetermined') return setStep('explaining');
      if (permission !== 'granted') return setStep('refused');
      await savePhoto(uri);
      setStep('saved');
    } catch {
      setStep('failed');
    }
  }

  return {
    step: progress.uri === uri ? progress.step : undefined,
    start: () => saveWith(photoSavePermission.status),
    agree: () => saveWith(photoSavePermission.request),
    decline: () => setStep(undefined),
  };
}
