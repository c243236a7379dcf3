import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../../server/src/context';
import { createFunctions } from '../../server/src/handlers/createFunctions';
import { readSettings } from '../../server/src/settings';
import { DEV_REGION } from '../addresses';

// Declares no secrets, so that the emulator never contacts Secret Manager.
export = createFunctions(
  () => createContext(initializeApp(), readSettings(process.env), Date.now),
  { region: DEV_REGION },
);
