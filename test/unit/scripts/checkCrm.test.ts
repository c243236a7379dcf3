import { execFile } from 'node:child_process';
import express from 'express';
import { LOOPBACK_HOST } from '../../../dev/addresses';
import { createWriteHandlers } from '../../../dev/crm/writeHandlers';
import { DEV_CRM_TOKEN } from '../../../dev/devSettings';
import { addSampleCenter } from '../../../dev/sample/sampleCenter';
import { createFakeServices } from '../../../dev/server/fakeServices';
import { startHttpServer } from '../../../dev/server/listen';
import { toInstant } from '../../../domain/time';
import { runChecks } from '../../../scripts/crmCheck/runChecks';
import { CrmDesk } from '../../support/crmDesk';

const NOW = toInstant('2027-03-01', '09:00');
const NO_VIOLATIONS = {
  schemas: [],
  authentication: [],
  paging: [],
  filters: [],
  references: [],
  lookup: [],
};

let fakes, desk, family, overrides, server;

beforeEach(async () => {
  fakes = createFakeServices(() => NOW);
  desk = new CrmDesk(fakes.crm, () => NOW);
  family = desk.addFamily({ id: 'family-a' });
  for (const dayOffset of [-10, 1, 2, 3, 4]) {
    desk.addClass({ id: `day${dayOffset}`, day: desk.getDayFromToday(dayOffset) });
  }
  fakes.crm.bookClass(family.children[0].id, 'day1');

  overrides = express.Router();
  server = await startHttpServer(express().use(overrides, fakes.app), LOOPBACK_HOST, 0);
});
afterEach(() => server.stop());

async function findViolations(settings = {}) {
  const defaults = {
    CRM_URL: `${server.url}/crm`,
    CRM_TOKEN: DEV_CRM_TOKEN,
    CRM_TIMEOUT_MS: 30_000,
  };
  return (await runChecks({ ...defaults, ...settings }, NOW)).violations;
}

/** Makes the fake CRM misread the query string of `path`. */
function rewriteQuery(path, editQuery) {
  overrides.get(`/crm${path}`, (request, _response, next) => {
    const query = new URLSearchParams(request.query);
    editQuery(query);
    request.url = `${request.path}?${query}`;
    next();
  });
}

describe('a conforming CRM', () => {
  test('passes with the sample center', async () => {
    fakes.crm.classes.clear();
    fakes.crm.bookings.clear();
    addSampleCenter(fakes.crm, NOW, { weeksBehind: 3, weeksAhead: 2 });

    expect(await findViolations()).toEqual(NO_VIOLATIONS);
  });

  test('passes with pages shorter than the limit', async () => {
    fakes.crmTransport.maxPageSize = 1;

    expect(await findViolations()).toEqual(NO_VIOLATIONS);
  });

  test('passes while it throttles', async () => {
    fakes.crmTransport.fault = 'throttle';

    expect(await findViolations()).toEqual(NO_VIOLATIONS);
  });

  test('receives no write operation', async () => {
    const writeHandlers = createWriteHandlers(fakes.crm);

    await findViolations();

    expect(fakes.crmTransport.calls.filter(name => name in writeHandlers)).toEqual([]);
  });
});

describe('schemas', () => {
  test('names the field of an invalid row', async () => {
    fakes.crm.classes.get('day1').capacity = '8';

    expect(await findViolations()).toEqual({
      schemas: [expect.stringMatching(/listClasses.*items\.1\.capacity/)],
    });
  });

  test.each([
    ['down', 'HTTP 503'],
    ['malformed', 'invalid response'],
  ])('reports a CRM that is %s', async (fault, cause) => {
    fakes.crmTransport.fault = fault;

    expect((await findViolations()).schemas).toContainEqual(
      expect.stringContaining(`crm.getCatalog failed: ${cause}`),
    );
  });

  test('reports a timeout', async () => {
    overrides.get('/crm/catalog', () => {});

    expect((await findViolations({ CRM_TIMEOUT_MS: 200 })).schemas).toContain(
      'crm.getCatalog failed: ECONNABORTED',
    );
  });

  test('reports a rejected token', async () => {
    expect((await findViolations({ CRM_TOKEN: 'expired' })).schemas).toContain(
      'crm.getCatalog failed: HTTP 401',
    );
  });
});

describe('authentication', () => {
  test.each([
    ['no token', header => header === undefined],
    ['a wrong token', header => header !== undefined],
  ])('reports an operation that accepts %s', async (label, isAccepted) => {
    overrides.get('/crm/families', ({ headers }, _response, next) => {
      if (isAccepted(headers.authorization)) headers.authorization = `Bearer ${DEV_CRM_TOKEN}`;
      next();
    });

    expect((await findViolations()).authentication).toEqual([
      `listFamilies with ${label} returns HTTP 200, expected 401`,
    ]);
  });
});

describe('paging', () => {
  test('reports a failing second page', async () => {
    Object.assign(fakes.crmTransport, { fault: 'failPageTwo', maxPageSize: 3 });

    expect((await findViolations()).paging).toEqual(['crm.listClasses failed: HTTP 500']);
  });

  test('reports an ignored limit', async () => {
    rewriteQuery('/classes', query => query.set('limit', '500'));

    expect((await findViolations()).paging).toEqual(['listClasses with limit=2 returns 5 rows']);
  });

  test('reports a row that is skipped between pages', async () => {
    rewriteQuery('/classes', query => {
      if (query.has('cursor')) query.set('cursor', Number(query.get('cursor')) + 1);
    });

    expect((await findViolations()).paging).toEqual(['listClasses with limit=2 omits rows: day2']);
  });

  test('reports a repeated id', async () => {
    fakes.crm.families.push(family);

    expect((await findViolations()).paging).toEqual(['listFamilies repeats ids: family-a']);
  });
});

describe('filters', () => {
  test('reports an ignored from', async () => {
    rewriteQuery('/classes', query => query.delete('from'));

    expect((await findViolations()).filters).toEqual([
      'listClasses with from=2027-02-22 returns unexpected rows: day-10',
    ]);
  });

  test('reports an ignored familyId', async () => {
    rewriteQuery('/families', query => query.delete('familyId'));

    expect((await findViolations()).filters).toEqual([
      'listFamilies with familyId=no-such-family returns unexpected rows: family-a',
    ]);
  });
});

describe('references', () => {
  test('reports a room that the catalog lacks', async () => {
    desk.addClass({ roomId: 'room-99' });

    expect((await findViolations()).references).toEqual([
      'Class.roomId refers to unknown ids: room-99',
    ]);
  });

  test('lists five dangling ids and counts the rest', async () => {
    for (const childId of 'abcdefg') desk.addMembership(childId);

    expect((await findViolations()).references).toEqual([
      'Membership.childId refers to unknown ids: a, b, c, d, e and 2 more',
    ]);
  });
});

describe('lookup', () => {
  test('reports listed numbers that are not found', async () => {
    overrides.post('/crm/phone-lookups', (_request, response) =>
      response.json({ family: null, employee: null }),
    );

    expect((await findViolations()).lookup).toEqual([
      'lookUpPhone does not find family family-a by its number',
      'lookUpPhone does not find employee teacher-1 by its number',
    ]);
  });
});

describe('the command', () => {
  function runCommand(token) {
    const args = ['--import', 'tsx', 'scripts/checkCrm.ts', `${server.url}/crm`];
    const env = { ...process.env, CRM_TOKEN: token };
    return new Promise(resolve => {
      execFile('node', args, { env }, (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
      );
    });
  }

  test.each([
    ['a conforming CRM', 0, DEV_CRM_TOKEN, 'PASS references'],
    ['a violation', 1, 'expired', 'FAIL schemas'],
    ['a missing token', 2, '', 'Missing or invalid: CRM_TOKEN'],
  ])('for %s exits with %i', async (_label, exitCode, token, expectedText) => {
    expect(await runCommand(token)).toEqual({
      exitCode,
      output: expect.stringContaining(expectedText),
    });
  });
});
