import type { SimpleFaker } from '@faker-js/faker';
import { chunk, range, uniqBy } from 'es-toolkit';
import { getAgeInMonths, isInAgeRange } from '../../domain/family/age';
import { getValidTo } from '../../domain/membership/membership';
import {
  addDays,
  formatCenterDateTime,
  getCenterDay,
  type Day,
  type Instant,
} from '../../domain/time';
import type { CrmStore, StoredClass, StoredFamily } from '../crm/crmStore';
import { SAMPLE_CATALOG } from './catalog';
import { SAMPLE_LOGINS } from './logins';
import { CHILD_NAMES, PARENT_NAMES } from './names';
import { getCyclicItem, type WeeklySlot } from './sampleSchedule';

const BOOKING_HORIZON_DAYS = 21;

const getDay = (storedClass: StoredClass): Day => storedClass.start.slice(0, 10);

function createLoginFamily(store: CrmStore, today: Day): StoredFamily {
  return {
    id: store.createId('family'),
    name: 'Dilnoza Karimova',
    phones: [SAMPLE_LOGINS.parent.phone, SAMPLE_LOGINS.secondAdult.phone],
    children: [
      { id: store.createId('child'), name: 'Madina', birthDate: addDays(today, -1230) },
      { id: store.createId('child'), name: 'Amir', birthDate: addDays(today, -1840) },
    ],
  };
}

function createFamily(
  store: CrmStore,
  faker: SimpleFaker,
  index: number,
  today: Day,
): StoredFamily {
  const childCount = faker.helpers.arrayElement([1, 1, 1, 2, 2]);
  return {
    id: store.createId('family'),
    name: faker.helpers.arrayElement(PARENT_NAMES),
    // The teacher test login has a child at the center too.
    phones: [index === 1 ? SAMPLE_LOGINS.teacher.phone : `+99893${String(index).padStart(7, '0')}`],
    children: faker.helpers.arrayElements(CHILD_NAMES, childCount).map(name => ({
      id: store.createId('child'),
      name,
      birthDate: addDays(today, -faker.number.int({ min: 150, max: 2600 })),
    })),
  };
}

/** Sells the child one package after another for `classes`, and marks the past ones. */
function enrollChild(
  store: CrmStore,
  faker: SimpleFaker,
  childId: string,
  classes: StoredClass[],
  now: Instant,
): void {
  const {
    id: packageId,
    title,
    classes: total,
    validDays,
  } = getCyclicItem(SAMPLE_CATALOG.packages, 1);
  const today = getCenterDay(now);
  const nowText = formatCenterDateTime(now);

  for (const packageClasses of chunk(classes, total)) {
    const firstDay = getDay(getCyclicItem(packageClasses, 0));
    const validFrom = firstDay < today ? firstDay : today;
    const id = store.createId('membership');
    let remaining = total;
    for (const storedClass of packageClasses) {
      const isPast = storedClass.end < nowText;
      const pastStatus = faker.datatype.boolean(0.9) ? 'attended' : 'missed';
      store.bookings.set(`${childId}_${storedClass.id}`, {
        childId,
        classId: storedClass.id,
        status: isPast ? pastStatus : 'booked',
        isFirstVisit: storedClass === classes[0],
        chargedMembershipId: isPast ? id : undefined,
      });
      storedClass.booked++;
      if (isPast) remaining--;
    }
    store.memberships.push({
      id,
      childId,
      packageId,
      packageTitle: title,
      total,
      remaining,
      validFrom,
      validTo: getValidTo(validFrom, validDays),
    });
  }
}

/** Adds families whose children attend two or three weekly classes, with memberships that cover them. */
export function addSampleFamilies(
  store: CrmStore,
  faker: SimpleFaker,
  slots: readonly WeeklySlot[],
  familyCount: number,
  now: Instant,
): void {
  const today = getCenterDay(now);
  const loginFamily = createLoginFamily(store, today);
  store.families = [
    loginFamily,
    ...range(1, familyCount).map(index => createFamily(store, faker, index, today)),
  ];

  for (const family of store.families) {
    const isLoginFamily = family === loginFamily;
    for (const child of family.children) {
      const ageInMonths = getAgeInMonths(child.birthDate, today);
      const suitableSlots = slots.filter(slot => isInAgeRange(ageInMonths, slot.ageLevel));
      const chosenSlots = faker.helpers.arrayElements(
        suitableSlots,
        isLoginFamily ? 2 : { min: 2, max: 3 },
      );
      const isNewcomer = !isLoginFamily && faker.datatype.boolean(0.08);
      const firstDay = isNewcomer ? today : '';
      const lastDay = addDays(
        today,
        isLoginFamily ? 10 : faker.number.int({ min: 4, max: BOOKING_HORIZON_DAYS }),
      );
      const classes = chosenSlots
        .flatMap(slot => slot.classes)
        .filter(storedClass => getDay(storedClass) >= firstDay && getDay(storedClass) <= lastDay)
        .filter(storedClass => storedClass.booked < storedClass.capacity)
        .sort((a, b) => a.start.localeCompare(b.start));
      enrollChild(store, faker, child.id, uniqBy(classes, getDay), now);
    }
  }
}
