import { useEffect, useState } from 'react';
import { faultOf } from './requests';

const PAUSE_MS = 300;

/** The text in the box. It becomes the link's `q` after a pause, and follows a `q` set elsewhere. */
export function useTypedWords(navigation, q) {
  const [text, setText] = useState(q);
  const [sent, setSent] = useState(q);
  const [lastQ, setLastQ] = useState(q);
  if (q !== lastQ) {
    setLastQ(q);
    setSent(q);
    if (q !== sent) setText(q);
  }
  const fault = faultOf(text);

  useEffect(() => {
    if (text === q || fault) return undefined;
    const timer = setTimeout(() => {
      setSent(text);
      navigation.setParams({ q: text || undefined });
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, q, fault, navigation]);

  return { text, setText, fault };
}
