import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { PhoneScreen } from '../screens/auth/PhoneScreen';
import { PrivacyScreen } from '../screens/more/PrivacyScreen';
import { colors } from '../theme';
import type { SignInRoutes } from './routes';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createStackNavigator<SignInRoutes>();

/** There is no tab bar here, so the stack itself keeps clear of the home indicator. */
export function SignInStack() {
  return (
    <SafeAreaView edges={['bottom']} style={styles.container}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Phone" component={PhoneScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, backgroundColor: colors.surface } });
