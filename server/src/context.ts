import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as functionsLogger from 'firebase-functions/logger';
import type { Instant } from '../../domain/time';
import { createDatabase, type Database } from './database/database';
import { createClickGateway, type ClickGateway } from './gateways/click/clickGateway';
import { createCrmGateway, type CrmGateway } from './gateways/crm/crmGateway';
import { createSmsGateway, type SmsGateway } from './gateways/smsGateway';
import type { Settings } from './settings';

/** Values must be ids, counts or durations: never a code, token, phone number or name. */
type LogFields = Record<string, string | number | boolean | undefined>;

export type Logger = Record<'info' | 'warn' | 'error', (event: string, fields: LogFields) => void>;

/** The dependencies of every service. An entry point builds one. */
export interface Context {
  db: Database;
  auth: Auth;
  crm: CrmGateway;
  sms: SmsGateway;
  click: ClickGateway;
  settings: Settings;
  logger: Logger;
  getNow(): Instant;
}

export function createContext(app: App, settings: Settings, getNow: () => Instant): Context {
  return {
    db: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    crm: createCrmGateway(settings),
    sms: createSmsGateway(settings),
    click: createClickGateway(settings, getNow),
    settings,
    logger: functionsLogger,
    getNow,
  };
}
