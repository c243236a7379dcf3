import { getBookingId } from '../../domain/booking/booking';
import { getClassSummary } from '../../domain/schedule/session';
import { MINUTE_MS, toInstant } from '../../domain/time';

// Defaults describe a child who can be booked on Monday 2027-03-01 into a class on Tuesday.

export const MONDAY_MORNING = toInstant('2027-03-01', '09:00');

export function buildChild(fields = {}) {
  return { id: 'child1', parentId: 'parent1', name: 'Madina', birthDate: '2023-12-01', ...fields };
}

export function buildSession({ day = '2027-03-02', time = '10:00', minutes = 45, ...fields } = {}) {
  const start = toInstant(day, time);
  return {
    id: `class-${day}-${time.replace(':', '')}`,
    seriesId: 'weekly1',
    title: 'Doira Rhythms',
    description: 'We clap and echo.',
    programId: 'music',
    roomId: 'room-1',
    teacherId: 'teacher1',
    teacherName: 'Malika Yusupova',
    day,
    start,
    end: start + minutes * MINUTE_MS,
    capacity: 8,
    booked: 0,
    ageLevelId: 'age-3-4',
    minMonths: 36,
    maxMonths: 47,
    isCancelled: false,
    ...fields,
  };
}

export function buildMembership(fields = {}) {
  return {
    id: 'membership1',
    childId: 'child1',
    parentId: 'parent1',
    packageId: 'package-8',
    packageTitle: 'Regular 8',
    total: 8,
    remaining: 8,
    validFrom: '2027-03-01',
    validTo: '2027-05-29',
    suspension: null,
    invoiceId: null,
    crmId: 'crm1',
    ...fields,
  };
}

export function buildBooking(session, { childId = 'child1', ...fields } = {}) {
  return {
    ...getClassSummary(session),
    id: getBookingId(childId, session.id),
    childId,
    parentId: 'parent1',
    sessionId: session.id,
    seriesId: null,
    status: 'booked',
    isCancelledLate: false,
    source: 'app',
    pendingAction: null,
    isReminded: false,
    createdAt: MONDAY_MORNING,
    ...fields,
  };
}
