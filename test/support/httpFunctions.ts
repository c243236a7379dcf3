import express, { Router } from 'express';
import { httpHandlers } from '../../server/src/handlers/httpHandlers';

/** Serves the HTTP functions in this process, behind the body parsers that the platform puts before them. */
export function createHttpFunctionsRouter(getContext) {
  const options = {
    limit: '32mb',
    verify: (request, _response, bytes) => (request.rawBody = bytes),
  };
  const router = Router().use(
    express.json(options),
    express.text(options),
    express.urlencoded({ ...options, extended: true }),
    express.raw({ ...options, type: '*/*' }),
  );
  for (const [name, handler] of Object.entries(httpHandlers)) {
    router.use(`/${name}`, (request, response) => handler(getContext(), request, response));
  }
  return router;
}
