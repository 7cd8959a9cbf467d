import { useEffect, useState } from 'react';

import { useStores } from '@/hooks/useStores';

type Price = { status: 'loading' | 'unavailable' } | { status: 'known'; label: string };

/** The store's own price. The app never shows any other. */
export function usePrice() {
  const { purchases } = useStores();
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  const isLoading = price.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    purchases.getProduct().then(
      ({ localizedPrice }) => setPrice({ status: 'known', label: localizedPrice }),
      () => setPrice({ status: 'unavailable' }),
    );
  }, [purchases, isLoading]);

  return { price, askAgain: () => setPrice({ status: 'loading' }) };
}
