import type { TextInput, View } from 'react-native';

import { space } from '@/styles/tokens';

type Edge = 'top' | 'bottom';
type Span = Record<Edge, number>;

interface Row {
  card: View | null;
  wordInput: TextInput | null;
}

/** How far to scroll to show a row. If it is taller than the viewport, `edge` is the end that shows. */
function distanceToShow(row: Span, viewport: Span, edge: Edge) {
  const toTop = row.top - space.s - viewport.top;
  const toBottom = row.bottom + space.s - viewport.bottom;
  if (toBottom > toTop) return edge === 'top' ? toTop : toBottom;
  return Math.min(Math.max(toBottom, 0), toTop);
}

const spanOf = (view: View) =>
  new Promise<Span>((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

export type RowScroller = ReturnType<typeof createRowScroller>;

/**
 * Brings the Editor's rows into view. The draggable list does not scroll to a focused field by
 * itself, so without this the keyboard would cover the row that is being typed in.
 */
export function createRowScroller() {
  const rows = new Map<string, Row>();
  let list: { viewport: View | null; scrollTo(offset: number): void } | undefined;
  let offset = 0;
  let followed: { entryId: string; edge: Edge } | undefined;

  async function show(entryId: string, edge: Edge) {
    const card = rows.get(entryId)?.card;
    if (!card || !list?.viewport) return;
    const [row, viewport] = await Promise.all([spanOf(card), spanOf(list.viewport)]);
    const distance = distanceToShow(row, viewport, edge);
    if (distance !== 0) list.scrollTo(offset + distance);
  }

  /** For when the keyboard has moved or a row has grown. */
  const showFollowed = () => void (followed && show(followed.entryId, followed.edge));

  return {
    show,
    showFollowed,
    focusWord: (entryId: string) => rows.get(entryId)?.wordInput?.focus(),
    attachList: (attached: typeof list) => void (list = attached),
    trackOffset: (latest: number) => void (offset = latest),

    attachRow(entryId: string, row: Row) {
      rows.set(entryId, row);
      return () => void rows.delete(entryId);
    },

    /** Keeps a row in view until the returned function is called. */
    follow(entryId: string, edge: Edge) {
      const target = { entryId, edge };
      followed = target;
      showFollowed();
      return () => {
        if (followed === target) followed = undefined;
      };
    },
  };
}
