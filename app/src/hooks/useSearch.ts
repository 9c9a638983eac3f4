import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** `text` is for the field. `q` is for the query: it follows once typing pauses, and clears at once. */
export function useSearch() {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');
  const typed = text.trim();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);
  return { text, setText, q: (typed && settled) || undefined };
}
