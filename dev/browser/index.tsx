import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/App';
import { createBackend } from '../../src/services/firebase/backend';
import { connectEmulators, DEV_FIREBASE_SETTINGS } from '../client/connectEmulators';
import { browserNotifier } from './browserNotifier';
import { browserServices } from './browserServices';
import { DevPanel } from './DevPanel';
import { suppressClickAfterDrag } from './mouseDrags';
import { stackAddress } from './stackAddress';

const MIN_WIDTH_FOR_PANEL = 860;

function createPreviewApp() {
  const app = initializeApp(DEV_FIREBASE_SETTINGS);
  const firebase = {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, DEV_FIREBASE_SETTINGS.region),
  };
  return createApp({
    backend: createBackend(connectEmulators(firebase, stackAddress)),
    device: browserServices,
    notifier: browserNotifier,
  });
}

/** The frame loads this page again at phone width, so the app's window and modals have a phone's size. */
function FramedPreview() {
  return (
    <div className="workbench">
      <iframe title="Doira" src="/?framed" />
      <DevPanel />
    </div>
  );
}

suppressClickAfterDrag();
const Root = window.innerWidth >= MIN_WIDTH_FOR_PANEL ? FramedPreview : createPreviewApp();
createRoot(document.getElementById('root') as HTMLElement).render(<Root />);
