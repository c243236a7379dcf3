import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { Context } from '../context';

/** `request.path` is relative to the function's own address. */
export type HttpHandler = (context: Context, request: Request, response: Response) => Promise<void>;
