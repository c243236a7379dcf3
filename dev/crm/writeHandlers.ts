import type { CrmInput } from '../../server/src/gateways/crm/operations';
import type { CrmHandlers } from './crmHandlers';
import type { CrmStore, StoredFamily } from './crmStore';

function isSameRecord(
  stored: { id: string; reference?: string | null },
  input: { id: string | null; reference: string },
): boolean {
  return input.id ? stored.id === input.id : stored.reference === input.reference;
}

function saveFamily(store: CrmStore, input: CrmInput<'saveFamily'>): StoredFamily {
  let family = store.families.find(stored => isSameRecord(stored, input));
  if (!family) {
    family = {
      id: store.createId('family'),
      reference: input.reference,
      name: '',
      phones: [input.phone],
      children: [],
    };
    store.families.push(family);
  }
  if (input.name !== undefined) family.name = input.name;
  if (input.email !== undefined) family.email = input.email;

  for (const child of input.children) {
    const stored = family.children.find(candidate => isSameRecord(candidate, child));
    if (stored) Object.assign(stored, { name: child.name, birthDate: child.birthDate });
    else family.children.push({ ...child, id: store.createId('child') });
  }
  return family;
}

function recordSale(store: CrmStore, input: CrmInput<'recordSale'>): string {
  const { invoiceId, childId, packageId, packageTitle, classes, validFrom, validTo } = input;
  const id = store.createId('membership');
  store.memberships.push({
    id,
    invoiceId,
    childId,
    packageId,
    packageTitle,
    total: classes,
    remaining: classes,
    validFrom,
    validTo,
  });
  return id;
}

export function createWriteHandlers(store: CrmStore) {
  const outcomes = new Map<string, unknown>();

  function runOnce<Outcome>(reference: string, write: () => Outcome): Outcome {
    if (!outcomes.has(reference)) outcomes.set(reference, structuredClone(write()));
    return outcomes.get(reference) as Outcome;
  }

  const getStatus = (childId: string, classId: string) =>
    (store.classes.has(classId) && store.findBooking(childId, classId)?.status) || 'cancelled';
  const addBookedCount = <Result extends { classId: string }>(result: Result) => ({
    ...result,
    booked: store.classes.get(result.classId)?.booked ?? null,
  });

  return {
    saveFamily: input => saveFamily(store, input),
    bookClasses: ({ reference, childId, classIds }) => {
      const results = runOnce(reference, () =>
        classIds.map(classId => ({
          classId,
          wasAlreadyBooked: getStatus(childId, classId) === 'booked',
          refusal: store.bookClass(childId, classId),
        })),
      );
      return { results: results.map(addBookedCount) };
    },
    cancelBookings: ({ reference, childId, items }) => {
      const results = runOnce(reference, () =>
        items.map(({ classId, isLate }) => {
          const status = getStatus(childId, classId);
          if (status === 'booked' || (status === 'missed' && !isLate)) {
            store.setBookingStatus(childId, classId, isLate ? 'late_cancelled' : 'cancelled');
          }
          return { classId, status: getStatus(childId, classId) };
        }),
      );
      return { results: results.map(addBookedCount) };
    },
    markAttendance: ({ reference, childId, classId, status }) =>
      runOnce(reference, () => {
        const isCancelled = getStatus(childId, classId).endsWith('cancelled');
        const membership = isCancelled
          ? undefined
          : store.setBookingStatus(childId, classId, status);
        return { status: getStatus(childId, classId), membership: membership ?? null };
      }),
    recordSale: input => ({
      membershipId: runOnce(input.reference, () => recordSale(store, input)),
    }),
    voidSale: ({ invoiceId }) => {
      store.memberships = store.memberships.filter(
        membership => membership.invoiceId !== invoiceId,
      );
      return {};
    },
  } satisfies Partial<CrmHandlers>;
}
