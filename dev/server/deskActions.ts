import { formatCenterDateTime, HOUR_MS, toInstant } from '../../domain/time';
import type { CrmStore } from '../crm/crmStore';
import { SAMPLE_LOGINS } from '../sample/logins';
import type { DeskAction } from './controls';

function addOneHour(dateTime: string): string {
  return formatCenterDateTime(toInstant(dateTime.slice(0, 10), dateTime.slice(11)) + HOUR_MS);
}

/** Applies `action` to the sample parent's next booking, if there is one. */
export function applyDeskAction(store: CrmStore, action: DeskAction): void {
  const children =
    store.families.find(family => family.phones.includes(SAMPLE_LOGINS.parent.phone))?.children ??
    [];
  const [next] = [...store.classes.values()]
    .filter(({ start, isCancelled }) => start > formatCenterDateTime(Date.now()) && !isCancelled)
    .sort((a, b) => a.start.localeCompare(b.start))
    .flatMap(storedClass => children.map(child => ({ storedClass, child })))
    .filter(
      ({ storedClass, child }) => store.findBooking(child.id, storedClass.id)?.status === 'booked',
    );
  if (!next) return;

  const { storedClass, child } = next;
  if (action === 'attend') store.setBookingStatus(child.id, storedClass.id, 'attended');
  if (action === 'cancel') storedClass.isCancelled = true;
  if (action === 'move') {
    Object.assign(storedClass, {
      start: addOneHour(storedClass.start),
      end: addOneHour(storedClass.end),
    });
  }
}
