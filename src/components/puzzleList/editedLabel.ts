import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function editedLabel(updatedAt: string, now: Date) {
  const daysAgo = differenceInCalendarDays(now, updatedAt);
  if (daysAgo === 0) return 'Edited today';
  if (daysAgo === 1) return 'Edited yesterday';
  return `Edited ${format(updatedAt, isSameYear(updatedAt, now) ? 'MMM d' : 'MMM d, yyyy')}`;
}
