import express, { type Express } from 'express';
import type { Instant } from '../../domain/time';
import { createCrmRouter, CrmTransport } from '../crm/crmRouter';
import { CrmStore } from '../crm/crmStore';
import { createSmsRouter, FakeSms } from './fakeSms';

export interface FakeServices {
  crm: CrmStore;
  crmTransport: CrmTransport;
  sms: FakeSms;
  /** Serves the fakes at the paths that `createDevEnvironment` names. */
  app: Express;
}

export function createFakeServices(getNow: () => Instant): FakeServices {
  const crm = new CrmStore(getNow);
  const crmTransport = new CrmTransport();
  const sms = new FakeSms();
  const app = express()
    .use('/crm', createCrmRouter(crm, crmTransport))
    .use('/sms', createSmsRouter(sms));
  return { crm, crmTransport, sms, app };
}
