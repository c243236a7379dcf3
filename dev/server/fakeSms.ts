import express, { Router } from 'express';
import { z } from 'zod';
import { DEV_SMS_TOKEN } from '../devSettings';

const messageSchema = z.object({ to: z.e164(), text: z.string().min(1) });

export class FakeSms {
  /** Oldest first. */
  messages: z.infer<typeof messageSchema>[] = [];
  isDown = false;
}

export function createSmsRouter(sms: FakeSms): Router {
  return Router()
    .get('/', (_request, response) => response.json(sms.messages))
    .post('/', express.json(), (request, response) => {
      if (request.headers.authorization !== `Bearer ${DEV_SMS_TOKEN}`) {
        return response.sendStatus(401);
      }
      if (sms.isDown) return response.sendStatus(503);
      sms.messages.push(messageSchema.parse(request.body));
      return response.sendStatus(204);
    });
}
