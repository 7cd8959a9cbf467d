import type { PageFit } from '@/model/pageFit';

import { MIN_SQUARE_SIZE } from './dimensions';
import { maxRowsOf } from './maxRowsOf';
import type { Sheet } from './measureSheet';
import { squareSizeOf } from './room';

export function pageFitOf(sheet: Sheet): PageFit {
  return {
    squareSize: (layout) => squareSizeOf(sheet, layout),
    minSquareSize: MIN_SQUARE_SIZE,
    maxRows: maxRowsOf(sheet),
  };
}
