// `npm run check:crm`: reports where a CRM departs from docs/crm-openapi.json.
import { z } from 'zod';
import { CHECK_NAMES, runChecks, type CrmReport } from './crmCheck/runChecks';

const USAGE = 'Usage: CRM_TOKEN=<token> [CRM_TIMEOUT_MS=<ms>] npm run check:crm -- <http(s) url>';

const argumentsSchema = z.object({
  CRM_URL: z.url({ protocol: /^https?$/ }),
  CRM_TOKEN: z.string().trim().min(1),
  CRM_TIMEOUT_MS: z.coerce.number().positive().default(8000),
});

function printReport({ violations, emptyListNames = [] }: CrmReport): void {
  for (const name of CHECK_NAMES) {
    const messages = violations[name];
    if (!messages) console.log(`SKIP ${name}: fix the failures above first`);
    else if (messages.length === 0) console.log(`PASS ${name}`);
    else console.log([`FAIL ${name}`, ...messages].join('\n  '));
  }
  if (emptyListNames.length > 0) console.log(`No rows to check in: ${emptyListNames.join(', ')}`);
  console.log('Write operations were not called, and are not checked.');
}

async function checkCrm(url: string | undefined): Promise<void> {
  const settings = argumentsSchema.safeParse({ ...process.env, CRM_URL: url });
  if (!settings.success) {
    const names = settings.error.issues.map(issue => issue.path.join('.'));
    console.error(`Missing or invalid: ${names.join(', ')}\n${USAGE}`);
    process.exitCode = 2;
    return;
  }
  const report = await runChecks(settings.data, Date.now());
  printReport(report);
  process.exitCode = Object.values(report.violations).flat().length > 0 ? 1 : 0;
}

void checkCrm(process.argv[2]);
