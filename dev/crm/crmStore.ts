import type { z } from 'zod';
import { formatCenterDateTime, type Instant } from '../../domain/time';
import type { CrmResponse } from '../../server/src/gateways/crm/operations';
import type {
  crmAccrualSchema,
  CrmBookingStatus,
  CrmCatalog,
  crmClassSchema,
  crmEmployeeSchema,
  crmFamilySchema,
  crmMembershipSchema,
} from '../../server/src/gateways/crm/schemas';

export type StoredEmployee = z.input<typeof crmEmployeeSchema>;
export type StoredFamily = z.input<typeof crmFamilySchema> & { reference?: string };
/** `start` and `end` are center times without an offset, as such CRMs report them. */
export type StoredClass = z.input<typeof crmClassSchema>;
export type StoredMembership = z.input<typeof crmMembershipSchema>;
export type StoredAccrual = z.input<typeof crmAccrualSchema>;

export interface StoredBooking {
  classId: string;
  childId: string;
  status: CrmBookingStatus;
  isFirstVisit?: boolean;
  chargedMembershipId?: string;
}

type BookingRefusal = CrmResponse<'bookClasses'>['results'][number]['refusal'];

/** The fake CRM's records and rules. Tests and the dev panel call it to act as the front desk. */
export class CrmStore {
  catalog: CrmCatalog = { rooms: [], ageLevels: [], packages: [] };
  employees: StoredEmployee[] = [];
  families: StoredFamily[] = [];
  classes = new Map<string, StoredClass>();
  bookings = new Map<string, StoredBooking>();
  memberships: StoredMembership[] = [];
  accruals: StoredAccrual[] = [];
  private idCount = 0;

  constructor(private readonly getNow: () => Instant) {}

  createId(prefix: string): string {
    return `${prefix}-${++this.idCount}`;
  }

  findBooking(childId: string, classId: string): StoredBooking | undefined {
    return this.bookings.get(`${childId}_${classId}`);
  }

  /** Books the child if the class allows it. Returns the refusal, or null on success. */
  bookClass(childId: string, classId: string): BookingRefusal {
    const storedClass = this.classes.get(classId);
    const status = this.findBooking(childId, classId)?.status ?? 'cancelled';
    if (!storedClass) return 'class_not_found';
    if (status === 'booked' || status === 'attended') return null;
    if (storedClass.isCancelled) return 'class_cancelled';
    if (storedClass.start <= formatCenterDateTime(this.getNow())) return 'class_started';
    if (status === 'cancelled' && storedClass.booked >= storedClass.capacity) return 'class_full';
    this.setBookingStatus(childId, classId, 'booked');
    return null;
  }

  /** Sets a status with no checks, and keeps `booked` and `remaining` in step. Returns the membership that is or was charged. */
  setBookingStatus(
    childId: string,
    classId: string,
    status: CrmBookingStatus,
  ): StoredMembership | undefined {
    const storedClass = this.classes.get(classId);
    if (!storedClass) throw new Error(`Unknown classId=${classId}`);
    const booking = this.findBooking(childId, classId) ?? { childId, classId, status: 'cancelled' };
    storedClass.booked += Number(status !== 'cancelled') - Number(booking.status !== 'cancelled');
    booking.status = status;
    this.bookings.set(`${childId}_${classId}`, booking);

    const isChargeable = status === 'attended' || status === 'missed';
    const charged = booking.chargedMembershipId
      ? this.memberships.find(({ id }) => id === booking.chargedMembershipId)
      : undefined;
    if (isChargeable === (booking.chargedMembershipId !== undefined)) return charged;
    const membership = isChargeable
      ? this.findChargeableMembership(childId, storedClass.start.slice(0, 10))
      : charged;
    if (membership) membership.remaining += isChargeable ? -1 : 1;
    booking.chargedMembershipId = isChargeable ? membership?.id : undefined;
    return membership;
  }

  private findChargeableMembership(childId: string, day: string): StoredMembership | undefined {
    return this.memberships
      .filter(
        membership =>
          membership.childId === childId && membership.remaining > 0 && !membership.suspension,
      )
      .filter(({ validFrom, validTo }) => validFrom <= day && day <= validTo)
      .sort((a, b) => a.validTo.localeCompare(b.validTo))[0];
  }
}
