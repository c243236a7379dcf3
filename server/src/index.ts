import { initializeApp } from 'firebase-admin/app';
import { defineString } from 'firebase-functions/params';
import { createContext } from './context';
import { createFunctions } from './handlers/createFunctions';
import { readSettings, SECRET_NAMES } from './settings';

export = createFunctions(
  () => createContext(initializeApp(), readSettings(process.env), Date.now),
  { region: defineString('SERVER_REGION'), secrets: SECRET_NAMES },
);
