import { SEARCH_BUDGET_MS } from '@/engine/findGrid';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useList, useMaker, useStores } from '@/hooks/useStores';
import { filledEntries } from '@/model/wordList';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Headline } from '../common/Headline';
import { FillingTiles } from './FillingTiles';
import { ProgressBar } from './ProgressBar';

// An answer that comes at once should not flash a dialog first.
const SHOW_AFTER_MS = 40;
const SEARCH_SHARE_OF_BAR = 0.8;
const USUAL_PRINT_MS = 600;

function Progress({ listId, isSearching }: { listId: string; isSearching: boolean }) {
  const { maker } = useStores();
  const wordCount = useList(listId, (list) => filledEntries(list).length);
  const title = isSearching ? `Fitting ${wordCount} words together` : 'Setting the pages';
  useAnnouncement(title);
  if (!useHasElapsed(SHOW_AFTER_MS)) return null;
  return (
    <Dialog label={title} onClose={maker.cancel}>
      <FillingTiles />
      <Headline variant="heading" title={title}>
        {isSearching ? 'Looking for the tightest grid' : 'The puzzle and its answer key'}
      </Headline>
      <ProgressBar
        target={isSearching ? SEARCH_SHARE_OF_BAR : 1}
        duration={isSearching ? SEARCH_BUDGET_MS : USUAL_PRINT_MS}
      />
      <Button kind="second" label="Cancel" onPress={maker.cancel} />
    </Dialog>
  );
}

/** Covers whichever screen is in front while a puzzle is being made. */
export function MakingDialog() {
  const { listId, phase } = useMaker(({ listId, phase }) => ({ listId, phase }));
  return (
    listId !== null &&
    phase !== null && <Progress listId={listId} isSearching={phase === 'searching'} />
  );
}
