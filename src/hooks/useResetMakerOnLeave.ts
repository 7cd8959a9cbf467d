import { useEffect } from 'react';

import { useStores } from './useStores';

/** A screen's search and its messages end when the screen closes. */
export function useResetMakerOnLeave() {
  const { maker } = useStores();
  useEffect(() => maker.reset, [maker]);
}
