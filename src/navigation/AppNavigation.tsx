import { NavigationContainer } from '@react-navigation/native';
import { ProfileLoading } from '../components/auth/ProfileLoading';
import { useAccount } from '../hooks/auth/useAccount';
import { useProfileSync } from '../hooks/auth/useProfileSync';
import { UidContext } from '../hooks/auth/useUid';
import { useDeviceReminders } from '../hooks/notice/useDeviceReminders';
import { useAppSelector } from '../hooks/useAppSelector';
import { useClockTicks } from '../hooks/useClockTicks';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { selectAccessKey, selectAppView } from '../store/selectors/role';
import { linking } from './linking';
import { SignedInTabs } from './SignedInTabs';
import { SignInStack } from './SignInStack';

function SignedInApp() {
  const view = useAppSelector(selectAppView);
  const accessKey = useAppSelector(selectAccessKey);
  useProfileSync();
  if (!view) return <ProfileLoading />;

  // The key closes every screen and restarts every listener when the user's view or access changes.
  return (
    <NavigationContainer key={`${view}/${accessKey}`} linking={linking}>
      <SignedInTabs view={view} />
    </NavigationContainer>
  );
}

export function AppNavigation() {
  const uid = useAccount();
  useClockTicks();
  useConnectionMonitor(uid !== null);
  useDeviceReminders();

  if (!uid) {
    return (
      <NavigationContainer>
        <SignInStack />
      </NavigationContainer>
    );
  }
  return (
    <UidContext value={uid}>
      <SignedInApp key={uid} />
    </UidContext>
  );
}
