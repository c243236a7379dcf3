import { DocumentReference, Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

/** The methods that send a request, by the class that has them. */
const REQUEST_METHODS = new Map([
  [Firestore, ['getAll', 'runTransaction']],
  [Query, ['get']],
  [DocumentReference, ['get', 'create', 'set', 'update', 'delete']],
  [WriteBatch, ['commit']],
]);

export class CrashError extends Error {
  name = 'CrashError';
}

/**
 * One running Cloud Function. Its `context` passes two steps for each database, CRM or Click
 * request: one before the request takes effect and one after. `onStep` is awaited at each.
 */
export class FunctionInstance {
  hasCrashed = false;
  stepCount = 0;
  requests = [];

  constructor(context, onStep) {
    this.onStep = onStep;
    this.context = {
      ...context,
      db: this.interceptMethods(context.db, REQUEST_METHODS.get(Firestore)),
      crm: this.interceptMethods(context.crm, ['call', 'listAll']),
      click: this.interceptMethods(context.click, ['reversePayment']),
    };
  }

  /** Makes every later step throw, so that no `catch` or `finally` block can clean up. */
  crash() {
    this.hasCrashed = true;
  }

  /** Stops the work that a rejected `Promise.all` left running. */
  async terminate() {
    this.crash();
    await Promise.allSettled(this.requests);
  }

  async passStep() {
    if (!this.hasCrashed) await this.onStep(this.stepCount++);
    if (this.hasCrashed) throw new CrashError('The instance has crashed');
  }

  async sendRequest(send) {
    await this.passStep();
    const response = await send();
    await this.passStep();
    return response;
  }

  interceptFirestoreObject(value) {
    for (const [type, methodNames] of REQUEST_METHODS) {
      if (value instanceof type) return this.interceptMethods(value, methodNames);
    }
    return value;
  }

  interceptMethods(object, methodNames) {
    return new Proxy(object, {
      get: (target, name) => {
        const member = target[name];
        if (name === 'firestore') return this.interceptFirestoreObject(member);
        if (typeof member !== 'function' || name === 'constructor') return member;
        return (...args) => {
          const callMethod = () => member.apply(target, args);
          if (!methodNames.includes(name)) return this.interceptFirestoreObject(callMethod());
          const request = this.sendRequest(callMethod);
          this.requests.push(request);
          return request;
        };
      },
    });
  }
}
