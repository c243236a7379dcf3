import { groupBy } from 'es-toolkit';
import { getAgeInMonths } from '../../../../domain/family/age';
import type { Roster } from '../../../../domain/teacher/roster';
import { getCenterDay, type Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type { CrmBooking, CrmChild, CrmClass, CrmFamily } from '../../gateways/crm/schemas';
import { toBookingStatus, type LinkedChildren } from './crmRows';
import { applyMirror, type CenterPull, type Mirror } from './mirror';
import { createStartWindow } from './mirrors';

type RosterRow = Required<Omit<Roster, 'pendingStatuses' | 'lateChildIds'>>;

interface RosterSources {
  classes: readonly CrmClass[];
  /** One per child and class. */
  bookings: readonly CrmBooking[];
  families: readonly CrmFamily[];
  children: LinkedChildren;
}

function buildRoster(
  { id, start }: CrmClass,
  bookings: readonly CrmBooking[],
  crmChildren: ReadonlyMap<string, CrmChild>,
  children: LinkedChildren,
  now: Instant,
): RosterRow {
  const roster: RosterRow = { id, start, attendees: {}, statuses: {}, parentIds: {}, notes: {} };
  const day = getCenterDay(start);
  const showsNotes = day >= getCenterDay(now);

  for (const { childId: attendeeId, isFirstVisit, ...booking } of bookings) {
    const { status } = toBookingStatus(booking.status);
    const crmChild = crmChildren.get(attendeeId);
    if (status === 'cancelled' || !crmChild) continue;

    const child = children.get(attendeeId);
    const ageInMonths = getAgeInMonths(crmChild.birthDate, day);
    roster.attendees[attendeeId] = {
      name: crmChild.name,
      ageInMonths,
      isFirstVisit,
      childId: child?.childId ?? null,
    };
    roster.statuses[attendeeId] = status;
    if (child) roster.parentIds[child.childId] = child.parentId;
    if (child?.sharedNotes && showsNotes) roster.notes[child.childId] = child.sharedNotes;
  }
  return roster;
}

export async function syncRosters(
  context: Context,
  sources: RosterSources,
  pull: CenterPull,
  now: Instant,
): Promise<void> {
  const crmChildren = new Map(
    sources.families.flatMap(family => family.children.map(child => [child.id, child])),
  );
  const bookingsByClass = groupBy(sources.bookings, booking => booking.classId);
  const rows = sources.classes.flatMap(crmClass => {
    const bookings = bookingsByClass[crmClass.id];
    return bookings ? buildRoster(crmClass, bookings, crmChildren, sources.children, now) : [];
  });

  const collection = context.db.collection('rosters');
  const mirror: Mirror<RosterRow, Roster> = {
    collection,
    window: createStartWindow(collection, now),
    mergeRow: (row, stored) => ({ ...stored, ...row }),
  };
  await applyMirror(context, mirror, rows, pull);
}
