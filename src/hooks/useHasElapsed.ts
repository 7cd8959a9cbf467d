import { useEffect, useState } from 'react';

/** Turns true once the component has been mounted for this long. */
export function useHasElapsed(ms: number) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasElapsed;
}
