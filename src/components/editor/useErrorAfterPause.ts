import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/**
 * Holds a new error back until `text` has stopped changing, and drops a fixed one at once.
 * While `isTooEarly`, no new error shows at all.
 */
export function useErrorAfterPause(error: string | undefined, text: string, isTooEarly = false) {
  const [shown, setShown] = useState(error);
  if (shown !== undefined && shown !== error) setShown(undefined);

  useEffect(() => {
    if (error === undefined || isTooEarly) return undefined;
    const timer = setTimeout(() => setShown(error), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [error, text, isTooEarly]);

  return shown;
}
