const LEDGER_COLLECTIONS = ['invoices', 'paymentAttempts', 'memberships', 'notices', 'crmQueues'];

/** Creates an invoice through the function, by default for "Regular 8", and returns its document. */
export async function createInvoice(center, family, input = {}) {
  const { invoiceId } = await center.call(
    'createInvoice',
    { childId: family.child.id, packageId: 'package-8', ...input },
    family,
  );
  return center.readDocument('invoices', invoiceId);
}

/** Enrolls a family that has no membership and one pending invoice. */
export async function enrollWithInvoice(center, familyFields) {
  const family = await center.enrollFamily({ membership: null, ...familyFields });
  await center.sync();
  return { family, invoice: await createInvoice(center, family) };
}

/** Returns every document that a provider's call can change. */
export function readLedger(center) {
  return Promise.all(LEDGER_COLLECTIONS.map(name => center.readCollection(name)));
}

/** Returns the memberships that the app shows to `family`. */
export async function readMemberships(center, family) {
  const memberships = await center.readCollection('memberships');
  return memberships.filter(({ parentId }) => parentId === family.uid);
}
