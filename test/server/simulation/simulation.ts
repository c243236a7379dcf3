import { SimpleFaker } from '@faker-js/faker';
import { HttpsError } from 'firebase-functions/https';
import { CheckoutError } from '../../../dev/checkout/simulator';
import { getBookingId } from '../../../domain/booking/booking';
import { formatCenterDateTime, getCenterDay } from '../../../domain/time';
import { readDocument, readQuery } from '../../../server/src/database/reads';
import { GatewayError } from '../../../server/src/gateways/gatewayError';
import { FaultyCrm } from './faultyCrm';
import { CrashError, FunctionInstance } from './functionInstance';
import { getClassStart, Model } from './model';
import { expectImminentBookingsPaid, listUnpaidImminentBookings } from './paymentInvariants';

const DISTURBANCE_WEIGHTS = { none: 70, crash: 15, interleaving: 15 };
const INITIAL_STEP_COUNT = 12;
const NEAR_CLASS_COUNT = 3;
const INJECTED_ERROR_PATTERN = /instance has crashed|(crm|click)\.\w+ failed/;

/** The operation found nothing to act on. */
class NoCandidateError extends Error {}

/** Returns the outcome that `error` stands for. Rethrows an error that no caller should get. */
function describeFailure(error) {
  if (error instanceof NoCandidateError) return 'no_candidate';
  if (error instanceof CrashError) return 'crashed';
  if (error instanceof GatewayError) return 'gateway_failed';
  if (error instanceof CheckoutError) return 'checkout_refused';
  if (error instanceof HttpsError) return error.details.reason;
  throw error;
}

/** A flush and a provider's callback log an error instead of throwing it. */
function expectNoSwallowedError(logEntries) {
  const swallowedErrors = logEntries.filter(
    ({ error }) => error && !INJECTED_ERROR_PATTERN.test(error),
  );
  expect({ swallowedErrors }).toEqual({ swallowedErrors: [] });
}

/** Runs operations on a `TestCenter`, and crashes or interleaves them at seeded steps. */
export class Simulation {
  /** `{ id, parent }` for each child in the app. */
  children = [];
  parents = [];
  dueCallbacks = [];
  log = [];
  /** The log entries of the running operation and of the one interleaved with it. */
  activeEntries = [];
  /** How many steps each operation took when it last succeeded. */
  stepCounts = new Map();
  areDisturbancesEnabled = true;
  isInterleaved = false;
  hasCrashed = false;
  queuedChildIds = [];

  /** `operations` has a `{ value, weight }` for each operation that can be drawn at random. */
  constructor(center, seed, operations) {
    this.center = center;
    this.operations = operations;
    this.random = new SimpleFaker({ seed });
    this.model = new Model(center.crm);
    this.crm = new FaultyCrm(center);
    center.context = { ...center.context, crm: this.crm };
    this.baseContext = center.context;
    this.firstUnpublishedDay = getCenterDay(center.now);
  }

  /** Runs `operation` on an instance of its own, and awaits `onStep(stepIndex, instance)` at each step. */
  async invokeOperation(operation, args, onStep) {
    const { center } = this;
    const entry = {
      time: formatCenterDateTime(center.now),
      name: operation.name,
      details: this.crm.fault === 'none' ? [] : [`[CRM ${this.crm.fault}]`],
    };
    this.log.push(entry);
    this.activeEntries.push(entry);
    const callerContext = center.context;
    const instance = new FunctionInstance(this.baseContext, stepIndex =>
      onStep?.(stepIndex, instance),
    );
    center.context = instance.context;
    try {
      await operation(this, ...args);
      entry.outcome = 'ok';
      this.stepCounts.set(operation, instance.stepCount);
    } catch (error) {
      entry.outcome = describeFailure(error);
    } finally {
      await instance.terminate();
      center.context = callerContext;
      this.activeEntries.pop();
    }
    this.model.forgetCancelledDeskBookings();
  }

  async runOperation(operation, ...args) {
    const disturbance = this.areDisturbancesEnabled
      ? this.pickWeighted(DISTURBANCE_WEIGHTS)
      : 'none';
    const disturbedStepIndex = Math.floor(
      this.random.number.float() * (this.stepCounts.get(operation) ?? INITIAL_STEP_COUNT),
    );
    this.isInterleaved = false;
    this.hasCrashed = false;
    const before = {
      unpaidBookings: listUnpaidImminentBookings(this),
      queuedChildIds: this.queuedChildIds,
    };

    await this.invokeOperation(operation, args, async (stepIndex, instance) => {
      if (disturbance === 'none' || stepIndex !== disturbedStepIndex) return;
      this.logDetail(`[${disturbance} at step ${stepIndex}]`);
      if (disturbance === 'crash') {
        this.hasCrashed = true;
        instance.crash();
      } else {
        this.isInterleaved = true;
        await this.invokeOperation(this.pickOperation(), []);
      }
    });

    if (this.hasFault()) this.model.isSyncOverdue = true;
    expectNoSwallowedError(this.center.logEntries.splice(0));
    this.queuedChildIds = await this.readQueuedChildIds();
    expectImminentBookingsPaid(this, before);
  }

  hasFault() {
    return this.hasCrashed || this.crm.fault !== 'none';
  }

  isUndisturbed() {
    return !this.hasFault() && !this.isInterleaved;
  }

  logDetail(text) {
    this.activeEntries.at(-1).details.push(text);
  }

  // The simulation's own reads use `baseContext`, so they are not steps of an operation.

  readDocument(collectionName, id) {
    return readDocument(this.baseContext.db.collection(collectionName).doc(id));
  }

  readCollection(collectionName) {
    return readQuery(this.baseContext.db.collection(collectionName));
  }

  /** Returns the CRM ids of the children who have unconfirmed writes. */
  async readQueuedChildIds() {
    const queues = await readQuery(
      this.baseContext.db.collection('crmQueues').where('hasWrites', '==', true),
    );
    return queues.map(queue => this.getCrmChildId(queue));
  }

  /** Returns the children whom the app shows as booked into `lesson`. */
  async listBookedChildren(lesson) {
    const bookings = await readQuery(
      this.baseContext.db
        .collection('bookings')
        .where('sessionId', '==', lesson.id)
        .where('status', '==', 'booked'),
    );
    return this.children.filter(({ id }) => bookings.some(({ childId }) => childId === id));
  }

  /** Returns what the desk sees about `lesson` on scanning the child's pass. */
  async scanPass(child, lesson) {
    const { center, staff } = this;
    // A child that the desk moved has its pass in the previous family until the next sync.
    const { parentId } = await this.readDocument('children', child.id);
    const parent = { uid: parentId, role: 'parent' };
    const { token } = await center.call('issuePass', { childId: child.id }, parent);
    const { visits } = await center.call('checkPass', { token }, staff);
    const bookingId = getBookingId(child.id, lesson.id);
    return visits.find(visit => visit.bookingId === bookingId);
  }

  /** Returns undefined until the CRM has a child who was added in the app. */
  getCrmChildId(child) {
    return this.center.crm.families
      .flatMap(family => family.children)
      .find(({ id, reference }) => (reference ?? `crm-${id}`) === child.id)?.id;
  }

  findChild(crmChildId) {
    return this.children.find(child => this.getCrmChildId(child) === crmChildId);
  }

  listUpcomingClasses() {
    const { crm, now } = this.center;
    return [...crm.classes.values()]
      .filter(lesson => !lesson.isCancelled && getClassStart(lesson) > now)
      .sort((a, b) => a.start.localeCompare(b.start));
  }

  pickItem(items) {
    if (items.length === 0) throw new NoCandidateError();
    return this.random.helpers.arrayElement(items);
  }

  pickWeighted(weightsByValue) {
    return this.random.helpers.weightedArrayElement(
      Object.entries(weightsByValue).map(([value, weight]) => ({ value, weight })),
    );
  }

  pickOperation() {
    return this.random.helpers.weightedArrayElement(this.operations);
  }

  pickChild() {
    return this.pickItem(this.children);
  }

  /** Prefers the next few classes, where the deadlines apply and operations collide. */
  pickUpcomingClass(isCandidate = () => true) {
    const lessons = this.listUpcomingClasses().filter(isCandidate);
    const isNear = this.random.datatype.boolean(0.7);
    return this.pickItem(isNear ? lessons.slice(0, NEAR_CLASS_COUNT) : lessons);
  }

  pickUpcomingBooking() {
    const bookings = [...this.center.crm.bookings.values()].filter(
      ({ status }) => status === 'booked',
    );
    const listBookings = ({ id }) => bookings.filter(({ classId }) => classId === id);
    const lesson = this.pickUpcomingClass(candidate => listBookings(candidate).length > 0);
    const child = this.findChild(this.pickItem(listBookings(lesson)).childId);
    this.logDetail(`${child.id} ${lesson.id}`);
    return { child, lesson };
  }
}
