import { limitAsync } from 'es-toolkit/promise/limitAsync';

/** How long a failed write waits before it is tried again. */
export const WRITE_RETRY_MS = 3000;

/**
 * Runs writes one at a time. Each reads its store when its turn comes, so that an older state can
 * never land on top of a newer one.
 */
export const createWriteQueue = () =>
  limitAsync(<Result>(write: () => Promise<Result>) => write(), 1);
