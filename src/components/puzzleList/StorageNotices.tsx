import { useState } from 'react';

import { useLists, useUnlock } from '@/hooks/useStores';
import { counted } from '@/model/counted';

import { Notice } from '../common/Notice';
import { SaveFailedNotice } from '../common/SaveFailedNotice';

/** Reports whatever could not be read or written. */
export function StorageNotices() {
  const unreadableCount = useLists((state) => state.unreadableCount);
  const { record, unlocked } = useUnlock(({ record, unlocked }) => ({ record, unlocked }));
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    <>
      <SaveFailedNotice />
      {unreadableCount > 0 && !isDismissed && (
        <Notice
          tone="caution"
          message={`Couldn't read ${counted(unreadableCount, 'saved puzzle')}`}
          detail="Nothing was deleted. Cluepress tries again each time it opens."
          action={{ label: 'Dismiss', onPress: () => setIsDismissed(true) }}
        />
      )}
      {record === 'unreadable' && (
        <Notice
          tone="caution"
          message="Couldn't read your unlock status"
          detail="If you bought the unlock, use Restore purchase in Settings."
        />
      )}
      {record === 'unsaved' && unlocked && (
        <Notice
          tone="caution"
          message="Couldn't save your unlock yet"
          detail="Free up some storage, and Cluepress will save it."
        />
      )}
    </>
  );
}
