import { z } from 'zod';
import { parsePhone } from '../../../../domain/auth/phone';
import {
  MAX_NAME_LENGTH,
  normalizeName,
  validateEmail,
} from '../../../../domain/family/validation';
import { PROGRAM_KINDS } from '../../../../domain/schedule/session';
import { toInstant, type Instant } from '../../../../domain/time';

const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:\d\d)?$/;

function parseCrmTime(text: string): Instant {
  const [, day = '', time, offset] = TIME_PATTERN.exec(text) ?? [];
  return offset ? Date.parse(`${day}T${time}${offset}`) : toInstant(day, time);
}

// "_" is excluded because document ids use it to join two ids.
export const crmIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);
export const crmDaySchema = z.iso.date();

const countSchema = z.int().nonnegative();
const titleSchema = z.string().trim().min(1).max(200);
const nameSchema = z
  .string()
  .transform(name => normalizeName(name).slice(0, MAX_NAME_LENGTH).trim());
const phoneSchema = z
  .string()
  .describe('Any common spelling; +998 is assumed. A number that cannot be parsed is ignored.')
  .transform(parsePhone);
const timeSchema = z
  .string()
  .regex(TIME_PATTERN)
  .describe('ISO 8601. A time without an offset is center time (UTC+5).')
  .transform(parseCrmTime)
  .pipe(z.number());

export const crmChildSchema = z.object({
  id: crmIdSchema,
  name: nameSchema,
  birthDate: crmDaySchema,
  reference: z.string().nullable().default(null).describe('The reference it was created with.'),
});

export const crmFamilySchema = z.object({
  id: crmIdSchema,
  name: nameSchema.describe("The parent's name."),
  email: z
    .string()
    .nullable()
    .default(null)
    .transform(email => (email?.trim() && !validateEmail(email) ? email.trim() : null)),
  phones: z.array(phoneSchema).transform(phones => phones.filter(phone => phone !== null)),
  children: z.array(crmChildSchema),
});

export const crmEmployeeSchema = z.object({
  id: crmIdSchema,
  name: nameSchema,
  phone: phoneSchema,
  role: z.enum(['teacher', 'staff']),
  isActive: z.boolean().describe('False after dismissal.'),
});

export const crmCatalogSchema = z.object({
  rooms: z.array(z.object({ id: crmIdSchema, name: titleSchema })).describe('In display order.'),
  ageLevels: z.array(
    z.object({
      id: crmIdSchema,
      label: titleSchema,
      minMonths: countSchema,
      maxMonths: countSchema.describe('Inclusive.'),
    }),
  ),
  packages: z
    .array(
      z.object({
        id: crmIdSchema,
        title: titleSchema,
        classes: z.int().positive(),
        validDays: z.int().positive(),
        price: z.int().positive().describe("Whole so'm."),
      }),
    )
    .describe('Only packages that are on sale.'),
});

export const crmClassSchema = z.object({
  id: crmIdSchema,
  seriesId: crmIdSchema
    .nullable()
    .default(null)
    .describe('Shared by weekly occurrences. Without it, weekday, time, room and program decide.'),
  program: z.enum(PROGRAM_KINDS),
  title: titleSchema,
  description: z.string().max(4000).default(''),
  roomId: crmIdSchema,
  ageLevelId: crmIdSchema,
  teacher: z.object({ id: crmIdSchema, name: nameSchema }),
  start: timeSchema,
  end: timeSchema,
  capacity: countSchema,
  booked: countSchema.describe('Places taken, including late cancellations.'),
  isCancelled: z.boolean(),
});

export const crmBookingStatusSchema = z
  .enum(['booked', 'cancelled', 'late_cancelled', 'attended', 'missed'])
  .describe(
    '`late_cancelled` lasts until the CRM charges it (`missed`) or waives it (`cancelled`).',
  );

export const crmBookingSchema = z.object({
  classId: crmIdSchema,
  childId: crmIdSchema,
  status: crmBookingStatusSchema,
  isFirstVisit: z.boolean().default(false),
});

export const crmMembershipSchema = z.object({
  id: crmIdSchema,
  childId: crmIdSchema,
  packageId: crmIdSchema,
  packageTitle: titleSchema,
  total: countSchema,
  remaining: z.int(),
  validFrom: crmDaySchema,
  validTo: crmDaySchema.describe('Inclusive.'),
  suspension: z.enum(['frozen', 'not_started']).nullable().default(null),
  invoiceId: crmIdSchema.nullable().default(null).describe('Set if `recordSale` created it.'),
});

export const crmAccrualSchema = z.object({
  id: crmIdSchema,
  teacherId: crmIdSchema,
  classId: crmIdSchema.nullable().default(null),
  title: titleSchema.describe('The class title, or the reason for an adjustment.'),
  amount: z.int().describe("Whole so'm; negative for a deduction."),
  accruedAt: timeSchema,
});

export type CrmChild = z.output<typeof crmChildSchema>;
export type CrmFamily = z.output<typeof crmFamilySchema>;
export type CrmEmployee = z.output<typeof crmEmployeeSchema>;
export type CrmCatalog = z.output<typeof crmCatalogSchema>;
export type CrmClass = z.output<typeof crmClassSchema>;
export type CrmBookingStatus = z.output<typeof crmBookingStatusSchema>;
export type CrmBooking = z.output<typeof crmBookingSchema>;
export type CrmMembership = z.output<typeof crmMembershipSchema>;
export type CrmAccrual = z.output<typeof crmAccrualSchema>;
