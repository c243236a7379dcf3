import { SAMPLE_CATALOG } from '../../dev/sample/catalog';
import {
  addDays,
  formatCenterDateTime,
  getCenterDay,
  MINUTE_MS,
  toInstant,
} from '../../domain/time';

export const TEACHER = {
  id: 'teacher-1',
  name: 'Malika Yusupova',
  phone: '+998902220001',
  role: 'teacher',
  isActive: true,
};
export const STAFF_MEMBER = {
  id: 'staff-1',
  name: 'Nargiza Rahimova',
  phone: '+998903330001',
  role: 'staff',
  isActive: true,
};

/** 37 months: inside the default class's age level for the next ten months. */
const DEFAULT_CHILD_AGE_DAYS = 1135;

/** Enters records into the fake CRM, with defaults that make any child bookable into any class. */
export class CrmDesk {
  constructor(store, getNow) {
    this.store = store;
    this.getNow = getNow;
    store.catalog = JSON.parse(JSON.stringify(SAMPLE_CATALOG));
    store.employees = [{ ...TEACHER }, { ...STAFF_MEMBER }];
  }

  getDayFromToday(dayCount) {
    return addDays(getCenterDay(this.getNow()), dayCount);
  }

  addClass({ day = this.getDayFromToday(1), time = '10:00', minutes = 45, ...fields } = {}) {
    const start = toInstant(day, time);
    const storedClass = {
      id: this.store.createId('class'),
      program: 'music',
      title: 'Doira Rhythms',
      description: 'We clap, echo and play the rhythms of Uzbek folk songs.',
      roomId: 'room-1',
      ageLevelId: 'age-3-4',
      teacher: { id: TEACHER.id, name: TEACHER.name },
      start: formatCenterDateTime(start),
      end: formatCenterDateTime(start + minutes * MINUTE_MS),
      capacity: 8,
      booked: 0,
      isCancelled: false,
      ...fields,
    };
    this.store.classes.set(storedClass.id, storedClass);
    return storedClass;
  }

  addWeeklyClasses(weekCount, { day = this.getDayFromToday(1), ...fields } = {}) {
    return Array.from({ length: weekCount }, (_, weekIndex) =>
      this.addClass({ ...fields, day: addDays(day, weekIndex * 7) }),
    );
  }

  addFamily({ children = [{}], ...fields } = {}) {
    const family = {
      id: this.store.createId('family'),
      name: 'Dilnoza Karimova',
      phones: [`+99893${String(this.store.families.length + 1).padStart(7, '0')}`],
      children: children.map(child => ({
        id: this.store.createId('child'),
        name: 'Madina',
        birthDate: this.getDayFromToday(-DEFAULT_CHILD_AGE_DAYS),
        ...child,
      })),
      ...fields,
    };
    this.store.families.push(family);
    return family;
  }

  addAccrual(fields = {}) {
    const accrual = {
      id: this.store.createId('accrual'),
      teacherId: TEACHER.id,
      title: 'Doira Rhythms',
      amount: 150_000,
      accruedAt: formatCenterDateTime(this.getNow()),
      ...fields,
    };
    this.store.accruals.push(accrual);
    return accrual;
  }

  addMembership(crmChildId, fields = {}) {
    const membership = {
      id: this.store.createId('membership'),
      childId: crmChildId,
      packageId: 'package-8',
      packageTitle: 'Regular 8',
      total: 8,
      remaining: 8,
      validFrom: this.getDayFromToday(0),
      validTo: this.getDayFromToday(89),
      ...fields,
    };
    this.store.memberships.push(membership);
    return membership;
  }
}
