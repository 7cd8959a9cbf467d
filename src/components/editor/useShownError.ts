import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/** A field's error as the person sees it: a new one waits for a pause, and a fixed one goes at once. */
export function useShownError(error: string | undefined, text: string, isInRow = false) {
  const [shown, setShown] = useState(error);
  const [isTouched, setIsTouched] = useState(text !== '');
  if (shown !== undefined && shown !== error) setShown(undefined);
  if (!isTouched && text !== '') setIsTouched(true);

  // Someone who is still in the row may be on their way to the field they have not typed in.
  const isTooEarly = isInRow && !isTouched;
  useEffect(() => {
    if (error === undefined || isTooEarly) return undefined;
    const timer = setTimeout(() => setShown(error), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [error, text, isTooEarly]);

  return shown;
}
