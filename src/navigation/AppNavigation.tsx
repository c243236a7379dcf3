import { NavigationContainer } from '@react-navigation/native';
import { useAccount } from '../hooks/auth/useAccount';
import { UidContext } from '../hooks/auth/useUid';
import { useDeviceReminders } from '../hooks/notice/useDeviceReminders';
import { useClockTicks } from '../hooks/useClockTicks';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { SignedInTabs } from './SignedInTabs';
import { SignInStack } from './SignInStack';

export function AppNavigation() {
  const uid = useAccount();
  useClockTicks();
  useConnectionMonitor(uid !== null);
  useDeviceReminders();

  return (
    <UidContext value={uid}>
      <NavigationContainer key={uid}>
        {uid ? <SignedInTabs /> : <SignInStack />}
      </NavigationContainer>
    </UidContext>
  );
}
