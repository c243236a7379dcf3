import { groupBy, range, sortBy, uniq } from 'es-toolkit';
import type { ClassSession, Room } from '../../../../domain/schedule/session';
import { getMinuteOfDay, HOUR_MS, type Instant } from '../../../../domain/time';

/** Horizontal values are in columns and vertical ones in hour rows, so a layout holds at any zoom. */
export interface TileLayout {
  session: ClassSession;
  left: number;
  width: number;
  top: number;
  height: number;
}

export interface GridLayout {
  /** The rooms that have a class. */
  rooms: Room[];
  /** The hours of the day that have a class, one per row. */
  hours: number[];
  /** The tiles of each of `rooms`. */
  columns: TileLayout[][];
}

const getHourOfDay = (instant: Instant) => getMinuteOfDay(instant) / 60;
const getDurationHours = ({ start, end }: ClassSession) => (end - start) / HOUR_MS;

function listCoveredHours(session: ClassSession): number[] {
  const startHour = getHourOfDay(session.start);
  const firstHour = Math.floor(startHour);
  return range(
    firstHour,
    Math.max(firstHour + 1, Math.ceil(startHour + getDurationHours(session))),
  );
}

/** Returns the vertical position of `instant` in rows, or undefined if its hour has no row. */
export function findRowPosition(hours: readonly number[], instant: Instant): number | undefined {
  const hour = getHourOfDay(instant);
  const rowIndex = hours.indexOf(Math.floor(hour));
  return rowIndex === -1 ? undefined : rowIndex + (hour % 1);
}

/** Splits one room's classes into groups that overlap in time. Each group is a list of side-by-side lanes. */
function groupIntoLanes(sessions: readonly ClassSession[]): ClassSession[][][] {
  const groups: ClassSession[][][] = [];
  for (const session of sortBy(sessions, ['start'])) {
    const isFree = (lane: ClassSession[]) => lane.every(({ end }) => end <= session.start);
    const lanes = groups.at(-1);
    const freeLane = lanes?.find(isFree);
    if (!lanes || lanes.every(isFree)) groups.push([[session]]);
    else if (freeLane) freeLane.push(session);
    else lanes.push([session]);
  }
  return groups;
}

export function computeGridLayout(
  sessions: readonly ClassSession[],
  allRooms: readonly Room[],
): GridLayout {
  const sessionsByRoom = groupBy(sessions, session => session.roomId);
  const rooms = allRooms.filter(room => Object.hasOwn(sessionsByRoom, room.id));
  const hours = uniq(sessions.flatMap(listCoveredHours)).sort((a, b) => a - b);

  const columns = rooms.map((room, columnIndex) =>
    groupIntoLanes(sessionsByRoom[room.id] ?? []).flatMap(lanes =>
      lanes.flatMap((lane, laneIndex) =>
        lane.map(session => ({
          session,
          left: columnIndex + laneIndex / lanes.length,
          width: 1 / lanes.length,
          top: findRowPosition(hours, session.start) ?? 0,
          height: getDurationHours(session),
        })),
      ),
    ),
  );
  return { rooms, hours, columns };
}
