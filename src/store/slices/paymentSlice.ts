import type { Invoice } from '../../../domain/payment/invoice';
import type { PurchaseRequest } from '../../../domain/payment/purchaseRequest';
import { defineSlice, type Cache } from '../defineSlice';
import { defineListener } from '../listener';

export const PAYMENT_PAGE_SIZE = 20;

interface PaymentState {
  /** The family's own, newest first. */
  invoices: Invoice[] | null;
  requests: PurchaseRequest[] | null;
  /** The limit of both lists. Every screen shares it, so that their listeners deliver the same lists. */
  maxCount: number;
  /** The invoices that the user opened. Null for one that does not exist. */
  invoicesById: Cache<Invoice | null>;
  openRequests: PurchaseRequest[] | null;
  paidInvoices: Invoice[] | null;
  flaggedInvoices: Invoice[] | null;
  /** Invoices whose sale or refund the CRM has not confirmed. */
  unrecordedInvoices: Invoice[] | null;
}

interface FamilyPage {
  familyId: string;
  maxCount: number;
}

export const paymentSlice = defineSlice<PaymentState>({
  name: 'payment',
  owner: 'user',
  initialState: {
    invoices: null,
    requests: null,
    maxCount: PAYMENT_PAGE_SIZE,
    invoicesById: {},
    openRequests: null,
    paidInvoices: null,
    flaggedInvoices: null,
    unrecordedInvoices: null,
  },
  // The staff's lists hold other families' names and numbers, so they stay off the phone's disk.
  savedFields: ['invoices', 'requests'],
  savedParts: {
    invoices: ({ invoices }) => invoices && invoices.slice(0, PAYMENT_PAGE_SIZE),
    requests: ({ requests }) => requests && requests.slice(0, PAYMENT_PAGE_SIZE),
  },
});

export const familyInvoicesListener = defineListener(
  (backend, { familyId, maxCount }: FamilyPage) => backend.watchFamilyInvoices(familyId, maxCount),
  invoices => paymentSlice.setFields({ invoices }),
);

export const familyRequestsListener = defineListener(
  (backend, { familyId, maxCount }: FamilyPage) => backend.watchFamilyRequests(familyId, maxCount),
  requests => paymentSlice.setFields({ requests }),
);

export const invoiceListener = defineListener(
  (backend, invoiceId: string) => backend.watchInvoice(invoiceId),
  (invoice, invoiceId) => paymentSlice.setCacheEntry('invoicesById', invoiceId, invoice),
);

export const openRequestsListener = defineListener(
  backend => backend.watchOpenRequests(),
  openRequests => paymentSlice.setFields({ openRequests }),
);

export const paidInvoicesListener = defineListener(
  (backend, maxCount: number) => backend.watchPaidInvoices(maxCount),
  paidInvoices => paymentSlice.setFields({ paidInvoices }),
);

export const flaggedInvoicesListener = defineListener(
  backend => backend.watchFlaggedInvoices(),
  flaggedInvoices => paymentSlice.setFields({ flaggedInvoices }),
);

export const unrecordedInvoicesListener = defineListener(
  backend => backend.watchUnrecordedInvoices(),
  unrecordedInvoices => paymentSlice.setFields({ unrecordedInvoices }),
);
