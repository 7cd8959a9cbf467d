import { Screen } from '@/components/common/Screen';
import { ScrollingBody } from '@/components/common/ScrollingBody';
import { TitledHeader } from '@/components/common/TitledHeader';
import { Checkout } from '@/components/unlock/Checkout';
import { Offer } from '@/components/unlock/Offer';
import { ThankYou } from '@/components/unlock/ThankYou';
import { useUnlock } from '@/hooks/useStores';

export function UnlockScreen() {
  const isUnlocked = useUnlock(({ unlocked }) => unlocked);
  return (
    <Screen>
      <TitledHeader title="Unlock" exit="Close" />
      <ScrollingBody>
        {isUnlocked ? (
          <ThankYou />
        ) : (
          <>
            <Offer />
            <Checkout />
          </>
        )}
      </ScrollingBody>
    </Screen>
  );
}
