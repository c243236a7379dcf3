import { CRM_FAULTS } from '../../../dev/crm/crmFaults';
import { HOUR_MS } from '../../../domain/time';
import { expectActivityCopiesCurrent } from '../../support/activityCopies';
import { STAFF_MEMBER, TEACHER } from '../../support/crmDesk';
import { saveChild } from '../../support/serverTests';
import * as clock from './clockOperations';
import * as parent from './parentOperations';
import { expectCheckInsRecorded, expectOneMembershipPerPayment } from './paymentInvariants';
import * as payment from './paymentOperations';
import { Simulation } from './simulation';
import * as staff from './staffOperations';
import * as syncInvariants from './syncInvariants';

const OPERATIONS_PER_ROUND = 150;
/** The copies must be exact at all times, not only once the center has settled. */
const COPY_CHECK_INTERVAL = 10;
const REPORTED_OPERATION_COUNT = 60;
const CLOCK_PROBABILITY = 0.12;
const CLOCK_STEPS_MS = [1, 4, 12, 24, 48].map(hours => hours * HOUR_MS);
const OUTAGE_START_PROBABILITY = 0.07;
const OUTAGE_END_PROBABILITY = 0.1;

/** One each to miss a deleted membership, remove it and release its booking, refill the place, and compare the result. */
const SETTLING_SYNC_COUNT = 4;

const PACKAGES = [
  { id: 'package-1', title: 'One', classes: 1, validDays: 14, price: 180_000 },
  { id: 'package-2', title: 'Two', classes: 2, validDays: 21, price: 340_000 },
];

function executeTimedOutRequests({ crm }) {
  return crm.executeTimedOutRequests();
}

const OPERATIONS = [
  [parent.bookClass, 30],
  [parent.bookBeyondPackage, 10],
  [parent.bookSeries, 8],
  [parent.continueSeries, 2],
  [parent.cancelSeries, 4],
  [parent.cancelBooking, 18],
  [parent.moveBooking, 14],
  [parent.joinWaitlist, 14],
  [parent.leaveWaitlist, 1],
  [parent.pullToRefresh, 5],
  [payment.buyPackage, 14],
  [payment.refundPayment, 6],
  [payment.sendDueCallbacks, 3],
  [payment.toggleClickOutage, 2],
  [staff.bookAtDesk, 4],
  [staff.cancelAtDesk, 4],
  [staff.sellAtDesk, 2],
  [staff.editMembership, 3],
  [staff.deleteDeskMembership, 1],
  [staff.moveChildToAnotherFamily, 2],
  [staff.cancelClass, 1],
  [staff.rescheduleClass, 2],
  [staff.increaseCapacity, 2],
  [staff.correctAttendance, 3],
  [clock.runFullSync, 4],
  [clock.runAudit, 1],
  [executeTimedOutRequests, 2],
].map(([value, weight]) => ({ value, weight }));

const SETTLED_INVARIANTS = [
  ...Object.values(syncInvariants),
  expectCheckInsRecorded,
  expectOneMembershipPerPayment,
];

/** Enrolls three families, one with siblings, and signs in a fourth that the CRM does not know. */
async function populateCenter(simulation) {
  const { center, children } = simulation;
  center.crm.catalog.packages = PACKAGES;
  // The children must not outgrow the classes in a long run.
  for (const level of center.crm.catalog.ageLevels) level.maxMonths = 240;
  clock.publishDueWeeks(simulation);

  for (const names of [['Madina', 'Timur'], ['Aziza'], ['Bobur']]) {
    const family = await center.enrollFamily({
      children: names.map(name => ({ name })),
      membership: { total: 1, remaining: 1 },
    });
    children.push(...family.children.map(({ id }) => ({ id, parent: family })));
  }
  const newParent = await center.signIn('+998901234567');
  await saveChild(center, 'new-child', {
    parentId: newParent.uid,
    name: 'Amir',
    birthDate: '2024-01-15',
  });
  children.push({ id: 'new-child', parent: newParent });

  simulation.parents = children.map(({ parent }) => parent);
  simulation.staff = await center.signIn(STAFF_MEMBER.phone);
  simulation.teacher = await center.signIn(TEACHER.phone);
  await center.sync();
}

/** Ends every fault and lets the ten-minute syncs run. An audit would hide what they miss. */
async function settleCenter(simulation) {
  simulation.areDisturbancesEnabled = false;
  simulation.crm.setFault('none');
  simulation.center.clickApi.fault = 'none';
  await simulation.runOperation(executeTimedOutRequests);
  await simulation.runOperation(payment.sendDueCallbacks);
  // Outlasts the lease of a sync that crashed.
  await clock.advanceClock(simulation, clock.SYNC_INTERVAL_MS);
  for (let count = 1; count < SETTLING_SYNC_COUNT; count++) {
    await simulation.runOperation(clock.runFullSync);
  }
  simulation.areDisturbancesEnabled = true;
}

function updateCrmFault({ crm, random }) {
  if (crm.fault === 'none') {
    if (random.datatype.boolean(OUTAGE_START_PROBABILITY)) {
      crm.setFault(random.helpers.arrayElement(CRM_FAULTS));
    }
  } else if (random.datatype.boolean(OUTAGE_END_PROBABILITY)) {
    crm.setFault('none');
  }
}

async function runRound(simulation, operationCount) {
  for (let count = 0; count < operationCount; count++) {
    updateCrmFault(simulation);
    if (simulation.random.datatype.boolean(CLOCK_PROBABILITY)) {
      await clock.advanceClock(simulation, simulation.pickItem(CLOCK_STEPS_MS));
    } else await simulation.runOperation(simulation.pickOperation());
    if (count % COPY_CHECK_INTERVAL === 0) await expectActivityCopiesCurrent(simulation.center);
  }
  await settleCenter(simulation);
  const database = await simulation.center.readDatabase();
  for (const expectInvariant of SETTLED_INVARIANTS) expectInvariant(simulation, database);
}

function formatLogEntry({ time, name, details, outcome = 'failed' }) {
  return [time, name, ...details, '->', outcome].join(' ');
}

/** Runs `operationCount` random operations in rounds, settling and checking after each. Returns the log. */
export async function runSimulation(center, seed, operationCount) {
  const simulation = new Simulation(center, seed, OPERATIONS);
  await populateCenter(simulation);
  try {
    for (let count = 0; count < operationCount; count += OPERATIONS_PER_ROUND) {
      await runRound(simulation, Math.min(OPERATIONS_PER_ROUND, operationCount - count));
    }
  } catch (error) {
    const lines = [
      `Simulation failed: TEST_SEED=${seed} SIMULATION_OPERATIONS=${operationCount}. Last operations:`,
      ...simulation.log.slice(-REPORTED_OPERATION_COUNT).map(formatLogEntry),
    ];
    throw new Error(lines.join('\n'), { cause: error });
  }
  return simulation.log;
}
