import cors from 'cors';
import { pick } from 'es-toolkit';
import express, { type Express } from 'express';
import { z } from 'zod';
import { DEV_PROJECT_ID, getStackUrls, type StackAddress } from '../addresses';
import { getCallbackUrl } from '../checkout/simulator';
import { CRM_FAULTS } from '../crm/crmFaults';
import { DEV_CLICK, DEV_PAYME } from '../devSettings';
import { SAMPLE_LOGINS } from '../sample/logins';
import { SCHEDULED_FUNCTIONS, type DeskAction } from './controls';
import { applyDeskAction } from './deskActions';
import type { FakeServices } from './fakeServices';

const scheduledNameSchema = z.enum(SCHEDULED_FUNCTIONS.map(({ name }) => name));

/** The emulator serves a scheduled function's handler under its name plus "-0". */
export async function runScheduledFunction(
  address: StackAddress,
  name: z.infer<typeof scheduledNameSchema>,
): Promise<number> {
  const response = await fetch(`${getStackUrls(address).functionsUrl}/${name}-0`, {
    method: 'POST',
  });
  return response.status;
}

/** The fakes, plus the routes behind the dev panel. `/info` answers 503 until `isReady()`. */
export function createDevServer(
  address: StackAddress,
  fakes: FakeServices,
  isReady: () => boolean,
): Express {
  const { appUrl, authUrl, firestoreUrl, functionsUrl } = getStackUrls(address);
  const logins = Object.values(SAMPLE_LOGINS).map(({ role, phone }) => ({ role, phone }));
  const info = {
    projectId: DEV_PROJECT_ID,
    appUrl,
    authUrl,
    firestoreUrl,
    functionsUrl,
    logins,
    payme: {
      url: getCallbackUrl(functionsUrl, 'payme'),
      ...pick(DEV_PAYME, ['login', 'key', 'accountField']),
    },
    click: {
      url: getCallbackUrl(functionsUrl, 'click'),
      ...pick(DEV_CLICK, ['serviceId', 'secretKey']),
    },
  };
  fakes.connectProviders(functionsUrl);

  return express()
    .use(cors({ origin: [appUrl, `http://localhost:${address.ports.preview}`] }))
    .get('/info', (_request, response) =>
      isReady() ? response.json(info) : response.sendStatus(503),
    )
    .post('/crm-fault/:fault', (request, response) => {
      fakes.crmTransport.fault = z.enum(CRM_FAULTS).parse(request.params.fault);
      response.sendStatus(204);
    })
    .post('/scheduled/:name', async (request, response) => {
      response.sendStatus(
        await runScheduledFunction(address, scheduledNameSchema.parse(request.params.name)),
      );
    })
    .post('/desk/:action', async (request, response) => {
      applyDeskAction(fakes.crm, request.params.action as DeskAction);
      response.sendStatus(await runScheduledFunction(address, 'syncCrmPeriodically'));
    })
    .use(fakes.app);
}
