import type { PurchaseOutcome } from '@/stores/purchases';

import { Clock, WifiOff } from '../common/icons';
import { Notice, type NoticeProps } from '../common/Notice';

const NOTICES: Partial<Record<PurchaseOutcome, NoticeProps>> = {
  offline: {
    tone: 'caution',
    icon: WifiOff,
    message: "Can't reach the store. Try again when online.",
  },
  pending: {
    tone: 'accent',
    icon: Clock,
    message: 'Waiting for approval',
    detail: 'Cluepress unlocks as soon as the store confirms the payment.',
  },
  refused: {
    tone: 'error',
    message: 'The store refused the purchase',
    detail: 'Check that this device allows purchases and has a way to pay.',
  },
  notOwned: {
    tone: 'accent',
    message: 'No purchase to restore',
    detail: 'Check that you are signed in to the store account that bought the unlock.',
  },
  owned: { tone: 'done', message: 'Purchase restored' },
};

/** Says how a call to the store ended, where that needs saying. */
export function PurchaseNotice({
  outcome,
  action,
}: {
  outcome?: PurchaseOutcome;
  action?: NoticeProps['action'];
}) {
  const notice = outcome && NOTICES[outcome];
  return notice ? <Notice {...notice} action={action} /> : null;
}
