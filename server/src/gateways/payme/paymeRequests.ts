import { z } from 'zod';
import { PaymeError } from './paymeErrors';

/** Keeps a time within the range of a Firestore Timestamp. */
const MAX_TIME = Date.UTC(9999, 0);

const id = z.string().regex(/^[\w-]{1,64}$/);

const orderSchema = z.object({
  amount: z.int(),
  account: z.record(z.string(), z.union([z.string(), z.number()])),
});

const paramsSchemas = {
  CheckPerformTransaction: orderSchema,
  CreateTransaction: orderSchema.extend({ id, time: z.int().nonnegative().max(MAX_TIME) }),
  PerformTransaction: z.object({ id }),
  CancelTransaction: z.object({ id, reason: z.int() }),
  CheckTransaction: z.object({ id }),
  GetStatement: z.object({ from: z.int(), to: z.int() }),
  SetFiscalData: z.object({
    id,
    type: z.enum(['PERFORM', 'CANCEL']),
    fiscal_data: z.object({ qr_code_url: z.string().nullish() }),
  }),
};

const envelopeSchema = z.object({ method: z.string(), params: z.unknown().optional() });
const requestIdSchema = z.object({ id: z.union([z.number(), z.string()]) });

export type PaymeMethod = keyof typeof paramsSchemas;
export type PaymeParams<Method extends PaymeMethod> = z.infer<(typeof paramsSchemas)[Method]>;
export type PaymeRequest = {
  [Method in PaymeMethod]: { method: Method; params: PaymeParams<Method> };
}[PaymeMethod];

function isPaymeMethod(name: string): name is PaymeMethod {
  return Object.hasOwn(paramsSchemas, name);
}

/** Returns the JSON-RPC id that the response must repeat, or null if `body` has none. */
export function findRequestId(body: unknown): number | string | null {
  return requestIdSchema.safeParse(body).data?.id ?? null;
}

/** Throws `PaymeError` unless `body` is a well-formed call of a known method. */
export function parsePaymeRequest(body: unknown): PaymeRequest {
  const envelope = envelopeSchema.safeParse(body).data;
  if (!envelope) throw new PaymeError('invalid_request');
  const { method } = envelope;
  if (!isPaymeMethod(method)) throw new PaymeError('unknown_method');

  const params = paramsSchemas[method].safeParse(envelope.params).data;
  if (!params) {
    throw new PaymeError(method === 'SetFiscalData' ? 'invalid_fiscal_data' : 'invalid_request');
  }
  return { method, params } as PaymeRequest;
}
