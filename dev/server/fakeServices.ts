import express, { type Express } from 'express';
import type { Instant } from '../../domain/time';
import { createCheckoutRouter } from '../checkout/checkoutRouter';
import { parseClickCheckout, parsePaymeCheckout } from '../checkout/checkoutUrls';
import { ClickSimulator } from '../checkout/clickSimulator';
import { createClickApiRouter, FakeClickApi } from '../checkout/fakeClickApi';
import { PaymeSimulator } from '../checkout/paymeSimulator';
import { createCrmRouter, CrmTransport } from '../crm/crmRouter';
import { CrmStore } from '../crm/crmStore';
import { createSmsRouter, FakeSms } from './fakeSms';

export interface FakeServices {
  crm: CrmStore;
  crmTransport: CrmTransport;
  sms: FakeSms;
  payme: PaymeSimulator;
  click: ClickSimulator;
  clickApi: FakeClickApi;
  /** Gives both simulators the callbacks' address, as a merchant does in a provider's cabinet. */
  connectProviders(functionsUrl: string): void;
  /** Serves the fakes at the paths that `createDevEnvironment` names. */
  app: Express;
}

export function createFakeServices(getNow: () => Instant): FakeServices {
  let functionsUrl: string | undefined;

  function connectProviders(url: string): void {
    functionsUrl = url;
  }

  function getFunctionsUrl(): string {
    if (!functionsUrl) throw new Error('functionsUrl is not set; call connectProviders first');
    return functionsUrl;
  }

  const crm = new CrmStore(getNow);
  const crmTransport = new CrmTransport();
  const sms = new FakeSms();
  const payme = new PaymeSimulator({ getFunctionsUrl, getNow });
  const click = new ClickSimulator({ getFunctionsUrl, getNow });
  const clickApi = new FakeClickApi();
  const app = express()
    .use('/crm', createCrmRouter(crm, crmTransport))
    .use('/sms', createSmsRouter(sms))
    .use('/checkout/payme', createCheckoutRouter('Payme', parsePaymeCheckout, payme))
    .use('/checkout/click', createCheckoutRouter('Click', parseClickCheckout, click))
    .use('/click-api', createClickApiRouter(clickApi));
  return { crm, crmTransport, sms, payme, click, clickApi, connectProviders, app };
}
