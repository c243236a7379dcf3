import { delay } from 'es-toolkit';
import express, { Router, type Request, type Response } from 'express';
import { crmOperations, type CrmOperationName } from '../../server/src/gateways/crm/operations';
import { DEV_CRM_TOKEN } from '../devSettings';
import type { CrmFault } from './crmFaults';
import type { CrmHandlers } from './crmHandlers';
import type { CrmStore } from './crmStore';
import { createReadHandlers } from './readHandlers';
import { createWriteHandlers } from './writeHandlers';

const SLOW_DELAY_MS = 3000;

/** How the fake CRM behaves on the wire, and what it was asked. */
export class CrmTransport {
  fault: CrmFault = 'none';
  delayMs = 0;
  maxPageSize = 500;
  calls: CrmOperationName[] = [];
  /** Awaited after a response is computed and before it is sent, to interleave other work. */
  beforeResponse?: (name: CrmOperationName) => Promise<void> | void;
}

function findFaultStatus({ fault, calls }: CrmTransport, request: Request): number | undefined {
  if (fault === 'down') return 503;
  if (fault === 'failPageTwo' && request.query.cursor) return 500;
  const isOddAttempt = () => calls.filter(name => name === calls.at(-1)).length % 2 === 1;
  return fault === 'throttle' && isOddAttempt() ? 429 : undefined;
}

export function createCrmRouter(store: CrmStore, transport: CrmTransport): Router {
  const writeHandlers = createWriteHandlers(store);
  const handlers: CrmHandlers = {
    ...createReadHandlers(store, () => transport.maxPageSize),
    ...writeHandlers,
  };

  async function handleRequest(name: CrmOperationName, request: Request, response: Response) {
    if (request.headers.authorization !== `Bearer ${DEV_CRM_TOKEN}`) {
      return response.sendStatus(401);
    }
    transport.calls.push(name);
    const faultStatus = findFaultStatus(transport, request);
    if (faultStatus) return response.sendStatus(faultStatus);

    const input = crmOperations[name].input.safeParse(
      request.method === 'GET' ? request.query : request.body,
    );
    if (!input.success) return response.status(400).json({ error: input.error.message });

    const delayMs = transport.fault === 'slow' ? SLOW_DELAY_MS : transport.delayMs;
    if (delayMs > 0) await delay(delayMs);
    const body = JSON.stringify(handlers[name](input.data as never));
    await transport.beforeResponse?.(name);

    if (transport.fault === 'dropWriteResponse' && name in writeHandlers) return response.destroy();
    return response
      .type('json')
      .end(transport.fault === 'malformed' ? '{"items":[{}],"nextCursor":null}' : body);
  }

  const router = Router().use(express.json());
  for (const name of Object.keys(crmOperations) as CrmOperationName[]) {
    const { method, path } = crmOperations[name];
    router[method === 'GET' ? 'get' : 'post'](path, (request, response) =>
      handleRequest(name, request, response),
    );
  }
  return router;
}
