import Config from 'react-native-config';
import type { FirebaseSettings } from '../firebase/phoneConnection';

function requireSetting(name: string): string {
  const value = Config[name];
  if (!value) throw new Error(`Missing setting ${name} in .env`);
  return value;
}

export function readAppSettings(): FirebaseSettings {
  return {
    apiKey: requireSetting('FIREBASE_API_KEY'),
    projectId: requireSetting('FIREBASE_PROJECT_ID'),
    region: requireSetting('SERVER_REGION'),
  };
}
