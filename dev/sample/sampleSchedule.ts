import type { SimpleFaker } from '@faker-js/faker';
import { range } from 'es-toolkit';
import type { AgeLevel } from '../../domain/family/age';
import { PROGRAM_KINDS } from '../../domain/schedule/session';
import {
  formatCenterDateTime,
  getWeekday,
  MINUTE_MS,
  toInstant,
  type Day,
} from '../../domain/time';
import type { CrmStore, StoredClass, StoredEmployee } from '../crm/crmStore';
import { SAMPLE_CATALOG, SAMPLE_CLASS_TYPES } from './catalog';
import { SAMPLE_LOGINS } from './logins';
import { TEACHER_NAMES } from './names';

/** Start times for the Play, Music and Art rooms: 25 classes a day. */
const START_TIMES = [
  ['09:00', '10:00', '11:00', '12:00', '14:00', '15:00', '16:00', '17:00', '18:00'],
  ['09:30', '10:30', '11:30', '13:30', '15:00', '16:00', '17:00', '18:00'],
  ['09:00', '10:15', '11:30', '13:00', '14:15', '15:30', '16:45', '18:00'],
];

/** One weekly class and its occurrences, oldest first. */
export interface WeeklySlot {
  ageLevel: AgeLevel;
  classes: StoredClass[];
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createTeacher(index: number): StoredEmployee {
  // Index 1 teaches in the music room and is the teacher test login.
  const phone =
    index === 1 ? SAMPLE_LOGINS.teacher.phone : `+99890223${String(index).padStart(4, '0')}`;
  return {
    id: `teacher-${index + 1}`,
    name: getCyclicItem(TEACHER_NAMES, index),
    phone,
    role: 'teacher',
    isActive: true,
  };
}

/** Adds the catalog, the employees, and 25 classes on each of `days` for every three rooms. */
export function addSampleSchedule(
  store: CrmStore,
  faker: SimpleFaker,
  days: readonly Day[],
  roomCount: number,
): WeeklySlot[] {
  const rooms = range(roomCount).map(
    index => SAMPLE_CATALOG.rooms[index] ?? { id: `room-${index + 1}`, name: `Room ${index + 1}` },
  );
  const teachers = range(roomCount * 2).map(createTeacher);
  store.catalog = { ...structuredClone(SAMPLE_CATALOG), rooms };
  store.employees = [
    ...teachers,
    {
      id: 'staff-1',
      name: 'Nargiza Rahimova',
      phone: SAMPLE_LOGINS.staff.phone,
      role: 'staff',
      isActive: true,
    },
  ];

  return range(1, 8).flatMap(weekday =>
    rooms.flatMap((room, roomIndex) =>
      getCyclicItem(START_TIMES, roomIndex).map((time, timeIndex) => {
        const program = getCyclicItem(PROGRAM_KINDS, roomIndex);
        const ageLevel = getCyclicItem(
          SAMPLE_CATALOG.ageLevels,
          timeIndex + roomIndex * 2 + weekday,
        );
        const { id, name } = getCyclicItem(teachers, roomIndex + (time < '14:00' ? 0 : roomCount));
        const template = {
          ...faker.helpers.arrayElement(SAMPLE_CLASS_TYPES[program]),
          seriesId: store.createId('weekly'),
          program,
          roomId: room.id,
          ageLevelId: ageLevel.id,
          teacher: { id, name },
          capacity: faker.helpers.arrayElement([6, 8, 8, 10]),
          booked: 0,
          isCancelled: false,
        };
        const durationMs = (program === 'art' ? 60 : 45) * MINUTE_MS;
        const classes = days
          .filter(day => getWeekday(day) === weekday)
          .map(day => ({
            ...template,
            id: store.createId('class'),
            start: formatCenterDateTime(toInstant(day, time)),
            end: formatCenterDateTime(toInstant(day, time) + durationMs),
          }));
        classes.forEach(storedClass => store.classes.set(storedClass.id, storedClass));
        return { ageLevel, classes };
      }),
    ),
  );
}
