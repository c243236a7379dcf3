import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { createDevEnvironment } from '../../dev/devSettings';
import { createFakeServices } from '../../dev/server/fakeServices';
import { startHttpServer } from '../../dev/server/listen';
import { extractCode } from '../../domain/auth/signInCode';
import { toInstant } from '../../domain/time';
import { createContext } from '../../server/src/context';
import { readDocument, readQuery } from '../../server/src/database/reads';
import { handleCall } from '../../server/src/handlers/handleCall';
import { prepareAccount } from '../../server/src/services/auth/prepareAccount';
import { runSync } from '../../server/src/services/sync/runSync';
import { readSettings } from '../../server/src/settings';
import { CrmDesk } from './crmDesk';
import { createHttpFunctionsRouter } from './httpFunctions';

/**
 * The real services in this process, on the emulators and on a fake CRM and SMS sender over HTTP.
 * `crm` is the CRM's state, `desk` enters records into it, and `crmTransport` injects faults.
 */
export class TestCenter {
  /** Without `now` the center follows the system clock. By default it has a Firebase project of its own. */
  async start({ now, projectId = `demo-${randomUUID()}`, port = 0, functionsUrl, settings } = {}) {
    // Without these variables the Admin SDK would contact Google's real services.
    if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
      throw new Error('Emulator hosts are not set; run the tests with "npm run test:jest".');
    }
    this.now = now;
    this.logEntries = [];
    const getNow = () => this.now ?? Date.now();
    Object.assign(this, createFakeServices(getNow));
    this.desk = new CrmDesk(this.crm, getNow);
    this.app.use(
      '/functions',
      createHttpFunctionsRouter(() => this.context),
    );
    this.server = await startHttpServer(this.app, LOOPBACK_HOST, port);

    const urls = {
      devServerUrl: this.server.url,
      functionsUrl: functionsUrl ?? `${this.server.url}/functions`,
    };
    this.connectProviders(urls.functionsUrl);
    const recordLogEntry = (event, fields) => this.logEntries.push({ event, ...fields });
    this.firebaseApp = initializeApp({ projectId }, randomUUID());
    this.context = {
      ...createContext(
        this.firebaseApp,
        readSettings({ ...createDevEnvironment(urls), ...settings }),
        getNow,
      ),
      logger: { info: recordLogEntry, warn: recordLogEntry, error: recordLogEntry },
    };
    return this;
  }

  async stop() {
    await this.server.stop();
    await deleteApp(this.firebaseApp);
  }

  setTime(day, time) {
    this.now = toInstant(day, time);
  }

  advanceTime(durationMs) {
    this.now += durationMs;
  }

  /** Calls a function through its handler. Omit `caller` to call it signed out. */
  call(name, data, caller) {
    const auth = caller && { uid: caller.uid, token: { role: caller.role } };
    return handleCall(this.context, name, { auth, data });
  }

  sync(scope = 'full') {
    return runSync(this.context, scope);
  }

  readDocument(collectionName, id) {
    return readDocument(this.context.db.collection(collectionName).doc(id));
  }

  readCollection(collectionName) {
    return readQuery(this.context.db.collection(collectionName));
  }

  /** Returns every document of every collection, by collection name. */
  async readDatabase() {
    const collections = await getFirestore(this.firebaseApp).listCollections();
    return Object.fromEntries(
      await Promise.all(collections.map(async ({ id }) => [id, await this.readCollection(id)])),
    );
  }

  readLastCode(phone) {
    return extractCode(this.sms.messages.findLast(message => message.to === phone).text);
  }

  /** Does what `verifyCode` does after a correct code. Returns a caller for `call`. */
  async signIn(phone) {
    const uid = await prepareAccount(this.context, phone, 'en');
    return { uid, phone, role: (await this.readDocument('users', uid)).role };
  }

  /** Adds a family to the CRM and signs it in. Each child gets `membership`; pass null for none. */
  async enrollFamily({ membership = {}, ...familyFields } = {}) {
    const crmFamily = this.desk.addFamily(familyFields);
    const children = crmFamily.children.map(({ id, name }) => ({
      id: `crm-${id}`,
      crmId: id,
      name,
      crmMembership: membership && this.desk.addMembership(id, membership),
    }));
    return { ...(await this.signIn(crmFamily.phones[0])), crmFamily, children, child: children[0] };
  }

  /** Invites a number into `owner`'s family as a 'coparent' or a 'carer', and accepts. */
  async addAdult(
    owner,
    access,
    phone = `+99894${String(this.sms.messages.length).padStart(7, '0')}`,
  ) {
    const { adultId } = await this.call('inviteAdult', { phone, access }, owner);
    const adult = await this.signIn(phone);
    await this.call('acceptInvitation', { adultId }, adult);
    return { ...adult, adultId };
  }

  /** Adds a class to the CRM and syncs it. */
  async publishClass(fields) {
    const storedClass = this.desk.addClass(fields);
    await this.sync();
    return storedClass;
  }

  bookClass(family, storedClass, child = family.child) {
    return this.call('bookClass', { childId: child.id, sessionId: storedClass.id }, family);
  }
}
