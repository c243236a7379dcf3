import { z } from 'zod';
import {
  crmAccrualSchema,
  crmBookingSchema,
  crmBookingStatusSchema,
  crmCatalogSchema,
  crmClassSchema,
  crmDaySchema,
  crmEmployeeSchema,
  crmFamilySchema,
  crmIdSchema,
  crmMembershipSchema,
} from './schemas';

export const CRM_PAGE_SIZE = 500;

export interface CrmOperation {
  /** `input` is the query string of a GET and the JSON body of a POST. */
  method: 'GET' | 'POST';
  path: string;
  summary: string;
  input: z.ZodObject;
  output: z.ZodType;
}

function defineList<Item extends z.ZodType, Filters extends z.ZodRawShape>(
  path: string,
  summary: string,
  item: Item,
  filters: Filters,
) {
  return {
    method: 'GET',
    path,
    summary,
    input: z.object({
      ...filters,
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(CRM_PAGE_SIZE)
        .describe('A page may be shorter.'),
      cursor: z.string().optional().describe('`nextCursor` of the previous page.'),
    }),
    output: z.object({ items: z.array(item), nextCursor: z.string().min(1).nullable() }),
  } as const;
}

const familyId = crmIdSchema
  .optional()
  .describe("Only this family's rows. An unknown id gives an empty list.");
const from = crmDaySchema.optional().describe('Inclusive. Without it, all history.');
const reference = z
  .string()
  .describe('Idempotency key. A repeat changes nothing and returns the first outcome.');
const booked = z
  .int()
  .nonnegative()
  .nullable()
  .describe('Places taken now; null for an unknown class.');

/** The HTTP contract that the center's CRM, or a bridge to it, serves. */
export const crmOperations = {
  lookUpPhone: {
    method: 'POST',
    path: '/phone-lookups',
    summary:
      'Find the family and the employee with a number. An unknown number gives 200 with two nulls.',
    input: z.object({ phone: z.e164() }),
    output: z.object({
      family: crmFamilySchema.nullable(),
      employee: crmEmployeeSchema.nullable(),
    }),
  },
  getCatalog: {
    method: 'GET',
    path: '/catalog',
    summary:
      'Packages on sale, and every room and age level that a class of the last 14 days or later uses.',
    input: z.object({}),
    output: crmCatalogSchema,
  },
  listEmployees: defineList(
    '/employees',
    'Teachers and staff, including former ones.',
    crmEmployeeSchema,
    {},
  ),
  listFamilies: defineList('/families', 'Families with their children.', crmFamilySchema, {
    familyId,
  }),
  listClasses: defineList(
    '/classes',
    'Classes on or after `from`. With `familyId`, those in which the family has a booking.',
    crmClassSchema,
    { from, familyId },
  ),
  listBookings: defineList(
    '/bookings',
    'Bookings and attendance for classes on or after `from`.',
    crmBookingSchema,
    { from, familyId },
  ),
  listMemberships: defineList(
    '/memberships',
    'Memberships whose `validTo` is on or after `from`.',
    crmMembershipSchema,
    { from, familyId },
  ),
  listAccruals: defineList(
    '/accruals',
    "Teachers' accruals on or after `from`.",
    crmAccrualSchema,
    { from },
  ),
  saveFamily: {
    method: 'POST',
    path: '/families',
    summary:
      'Create or update a family. A record without `id` is created once per `reference`. Whatever is omitted stays as it is.',
    input: z.object({
      id: crmIdSchema.nullable(),
      reference: z.string(),
      phone: z.e164().describe('Used only when the family is created.'),
      name: z.string().optional(),
      email: z.string().nullable().optional(),
      children: z.array(
        z.object({
          id: crmIdSchema.nullable(),
          reference: z.string(),
          name: z.string(),
          birthDate: crmDaySchema,
        }),
      ),
    }),
    output: crmFamilySchema,
  },
  bookClasses: {
    method: 'POST',
    path: '/bookings',
    summary:
      'Book one child into classes, each decided on its own. An existing booking counts as a success.',
    input: z.object({ reference, childId: crmIdSchema, classIds: z.array(crmIdSchema).min(1) }),
    output: z.object({
      results: z.array(
        z.object({
          classId: crmIdSchema,
          refusal: z
            .enum([
              'class_full',
              'class_cancelled',
              'class_started',
              'class_not_found',
              'crm_refused',
            ])
            .nullable(),
          wasAlreadyBooked: z
            .boolean()
            .default(false)
            .describe('True if the status was already `booked` before the request.'),
          booked,
        }),
      ),
    }),
  },
  cancelBookings: {
    method: 'POST',
    path: '/cancellations',
    summary:
      "Cancel one child's bookings. `isLate` is as of the parent's request; a late one keeps the place taken. A visit that is already attended stays.",
    input: z.object({
      reference,
      childId: crmIdSchema,
      items: z.array(z.object({ classId: crmIdSchema, isLate: z.boolean() })).min(1),
    }),
    output: z.object({
      results: z.array(z.object({ classId: crmIdSchema, status: crmBookingStatusSchema, booked })),
    }),
  },
  markAttendance: {
    method: 'POST',
    path: '/attendance',
    summary:
      'Mark a booking, or undo the mark with `booked`, and adjust `remaining`. A cancelled booking stays cancelled.',
    input: z.object({
      reference,
      childId: crmIdSchema,
      classId: crmIdSchema,
      status: z.enum(['attended', 'missed', 'booked']),
    }),
    output: z.object({
      status: crmBookingStatusSchema,
      membership: crmMembershipSchema
        .nullable()
        .describe(
          'The membership that the visit is charged to, also if it was charged earlier. After an undo, the one that got the class back.',
        ),
    }),
  },
  recordSale: {
    method: 'POST',
    path: '/sales',
    summary:
      'Record a paid invoice and create its membership, also if the package is no longer on sale.',
    input: z.object({
      reference,
      invoiceId: crmIdSchema,
      childId: crmIdSchema,
      packageId: crmIdSchema,
      packageTitle: z.string(),
      classes: z.int().positive(),
      validFrom: crmDaySchema,
      validTo: crmDaySchema,
      amount: z.int().positive(),
      provider: z.enum(['payme', 'click']),
    }),
    output: z.object({ membershipId: crmIdSchema }),
  },
  voidSale: {
    method: 'POST',
    path: '/sale-voids',
    summary: "Record a refund and remove the invoice's membership.",
    input: z.object({ reference, invoiceId: crmIdSchema }),
    output: z.object({}),
  },
} as const satisfies Record<string, CrmOperation>;

type Operations = typeof crmOperations;

export type CrmOperationName = keyof Operations;
export type CrmListName = Extract<CrmOperationName, `list${string}`>;
export type CrmInput<Name extends CrmOperationName> = z.output<Operations[Name]['input']>;
export type CrmOutput<Name extends CrmOperationName> = z.output<Operations[Name]['output']>;
/** A response as the CRM sends it, before times and phone numbers are parsed. */
export type CrmResponse<Name extends CrmOperationName> = z.input<Operations[Name]['output']>;
