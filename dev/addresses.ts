export const DEV_PROJECT_ID = 'demo-doira';
export const DEV_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

/** The ports of `npm run dev`. Tests choose free ones under the same names. */
export const DEV_PORTS = {
  devServer: 4100,
  preview: 5173,
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof DEV_PORTS;

export interface StackAddress {
  host: string;
  ports: Ports;
}

export function getStackUrls({ host, ports }: StackAddress) {
  const getOrigin = (port: number) => `http://${host}:${port}`;
  return {
    appUrl: getOrigin(ports.preview),
    devServerUrl: getOrigin(ports.devServer),
    authUrl: getOrigin(ports.auth),
    firestoreUrl: getOrigin(ports.firestore),
    functionsUrl: `${getOrigin(ports.functions)}/${DEV_PROJECT_ID}/${DEV_REGION}`,
  };
}
