import { useLists, useStores } from '@/hooks/useStores';

import { Notice } from './Notice';

export function SaveFailedNotice() {
  const { lists } = useStores();
  const hasFailed = useLists(({ saveState }) => saveState === 'failed');
  if (!hasFailed) return null;
  return (
    <Notice
      tone="error"
      message="Couldn't save your changes"
      detail="They are still here. Keep Cluepress open and free up some storage."
      action={{ label: 'Try again', onPress: lists.saveNow }}
    />
  );
}
