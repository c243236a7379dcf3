import { createSelector } from '@reduxjs/toolkit';
import { orderBy, uniqBy } from 'es-toolkit';
import type { Package } from '../../../domain/membership/membership';
import type { Invoice } from '../../../domain/payment/invoice';
import { readCache } from '../defineSlice';
import type { RootState } from '../rootState';
import { selectChildRecord } from './booking';

/** Undefined until loaded, and null if the invoice does not exist. Offline, the family's saved list has it. */
export function selectInvoice(
  { payment }: RootState,
  invoiceId: string,
): Invoice | null | undefined {
  const invoice = readCache(payment.invoicesById, invoiceId);
  if (invoice !== undefined) return invoice;
  return payment.invoices?.find(({ id }) => id === invoiceId);
}

/** Returns the child's latest package that is still on sale, or else the first on sale. */
export function selectSuggestedPackage(state: RootState, childId: string): Package | undefined {
  const packages = state.membership.packages ?? [];
  const memberships = selectChildRecord(state, childId)?.memberships ?? [];
  const [latestPackage] = orderBy(memberships, ['validFrom'], ['desc']).flatMap(({ packageId }) =>
    packages.filter(({ id }) => id === packageId),
  );
  return latestPackage ?? packages[0];
}

/** The family's invoices and requests, newest first. Null until both have loaded. */
export const selectPurchases = createSelector(
  [(state: RootState) => state.payment.invoices, (state: RootState) => state.payment.requests],
  (invoices, requests) =>
    invoices && requests && orderBy([...invoices, ...requests], ['createdAt'], ['desc']),
);

/** The invoices that need staff: flagged ones, then those that the CRM lacks. */
export const selectProblemInvoices = createSelector(
  [
    (state: RootState) => state.payment.flaggedInvoices,
    (state: RootState) => state.payment.unrecordedInvoices,
  ],
  (flagged, unrecorded) => uniqBy([...(flagged ?? []), ...(unrecorded ?? [])], ({ id }) => id),
);

/** The invoices that need staff, then the paid ones, newest first. Null until loaded. */
export const selectStaffInvoices = createSelector(
  [selectProblemInvoices, (state: RootState) => state.payment.paidInvoices],
  (problems, paid) => paid && uniqBy([...problems, ...paid], ({ id }) => id),
);
