import { z } from 'zod';
import { idSchema } from '../contractSchemas';

const purchaseSchema = z.object({ childId: idSchema, packageId: idSchema });
const invoiceIdSchema = z.object({ invoiceId: idSchema });

export const paymentContract = {
  createInvoice: {
    access: 'signedIn',
    input: purchaseSchema,
    output: invoiceIdSchema.extend({
      payLink: z.string(),
      paymeUrl: z.string(),
      clickUrl: z.string(),
    }),
  },
  cancelInvoice: {
    access: 'signedIn',
    input: invoiceIdSchema,
    output: z.void(),
  },
  refundInvoice: {
    access: ['staff'],
    input: invoiceIdSchema,
    output: z.void(),
  },
  resolveInvoiceFlag: {
    access: ['staff'],
    input: invoiceIdSchema,
    output: z.void(),
  },
  requestPurchase: {
    access: 'signedIn',
    input: purchaseSchema,
    output: z.object({ requestId: idSchema }),
  },
  completePurchaseRequest: {
    access: ['staff'],
    input: z.object({ requestId: idSchema, note: z.string().max(500) }),
    output: z.void(),
  },
} as const;
