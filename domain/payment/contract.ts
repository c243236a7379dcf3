import { z } from 'zod';
import { idSchema } from '../contractSchemas';
import { MAX_STAFF_NOTE_LENGTH } from './purchaseRequest';

const purchaseSchema = z.object({ childId: idSchema, packageId: idSchema });
const invoiceIdSchema = z.object({ invoiceId: idSchema });

export const paymentContract = {
  createInvoice: {
    access: 'signedIn',
    input: purchaseSchema,
    output: invoiceIdSchema.extend({
      payLink: z.string(),
      paymeUrl: z.string().nullable(),
      clickUrl: z.string().nullable(),
    }),
  },
  cancelInvoice: { access: 'signedIn', input: invoiceIdSchema, output: z.void() },
  refundInvoice: { access: ['staff'], input: invoiceIdSchema, output: z.void() },
  resolveInvoiceFlag: { access: ['staff'], input: invoiceIdSchema, output: z.void() },
  requestPurchase: {
    access: 'signedIn',
    input: purchaseSchema,
    output: z.object({ requestId: idSchema }),
  },
  completePurchaseRequest: {
    access: ['staff'],
    input: z.object({ requestId: idSchema, note: z.string().trim().max(MAX_STAFF_NOTE_LENGTH) }),
    output: z.void(),
  },
} as const;
