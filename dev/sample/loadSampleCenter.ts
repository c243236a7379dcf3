import type { Context } from '../../server/src/context';
import { prepareAccount } from '../../server/src/services/auth/prepareAccount';
import { runSync } from '../../server/src/services/sync/runSync';
import type { CrmStore } from '../crm/crmStore';
import { SAMPLE_LOGINS } from './logins';
import { addSampleCenter } from './sampleCenter';
import { addSampleContent } from './sampleContent';
import { addSampleMaterials } from './sampleMaterials';
import { addSampleMessages } from './sampleMessages';
import { addSamplePayments } from './samplePayments';
import { addSampleReviews } from './sampleReviews';

/** Families besides the test login's that have signed in, and so have reviews and requests. */
const OTHER_FAMILY_COUNT = 6;

/** Fills the fake CRM and copies it into Firestore through the real sync. */
export async function loadSampleCenter(
  context: Context,
  store: CrmStore,
  appUrl: string,
): Promise<void> {
  addSampleCenter(store, context.getNow());
  await runSync(context, 'full');
  // Signs the sample parent in once, so that she and not her family's second number owns the family.
  await prepareAccount(context, SAMPLE_LOGINS.parent.phone, 'en');
  for (const family of store.families.slice(2, 2 + OTHER_FAMILY_COUNT)) {
    await prepareAccount(context, family.phones[0] as string, 'ru');
  }
  await runSync(context, 'full');
  await addSampleReviews(context);
  await addSampleContent(context, appUrl);
  await addSamplePayments(context, store);
  await addSampleMaterials(context);
  await addSampleMessages(context);
}
