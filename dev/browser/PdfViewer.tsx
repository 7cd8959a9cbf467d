import { useEffect, useEffectEvent, useRef, type CSSProperties, type UIEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PdfViewerProps } from '@/services/pdfViewer';

import { drawPages } from './drawPages';

// At one pixel to the point, grid lines come out uneven and clue numbers as blots.
const MIN_PIXEL_RATIO = 2;

export function PdfViewer({ path, onLoad, onPageChange, onError }: PdfViewerProps) {
  const pagesRef = useRef<HTMLDivElement>(null);
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const pages = pagesRef.current!;
    let isCurrent = true;
    drawPages(path, pages.clientWidth * Math.max(pixelRatio, MIN_PIXEL_RATIO)).then(
      (canvases) => {
        if (!isCurrent) return;
        pages.replaceChildren(...canvases);
        reportLoad(canvases.length);
      },
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [path, windowWidth, pixelRatio]);

  // By the share scrolled, because the last page may never reach the top of the view.
  function reportPage({ currentTarget: scroller }: UIEvent) {
    const scrolled =
      scroller.scrollTop / Math.max(scroller.scrollHeight - scroller.clientHeight, 1);
    onPageChange(1 + Math.round(scrolled * (pagesRef.current!.childElementCount - 1)));
  }

  return (
    <div
      key={path}
      role="region"
      aria-label="PDF pages"
      tabIndex={0}
      onScroll={reportPage}
      style={styles.scroller}
    >
      <div ref={pagesRef} style={styles.pages} />
    </div>
  );
}

const styles = {
  scroller: {
    flex: '1 1 0',
    overflowY: 'auto',
    scrollbarWidth: 'none',
    outlineOffset: -2,
    padding: 16,
  },
  pages: { display: 'grid', gap: 12 },
} satisfies Record<string, CSSProperties>;
