import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { StackRoutes } from './routes';
import { STACK_SCREENS } from './screens';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createStackNavigator();

export function TabStack({ rootScreen }: { rootScreen: keyof StackRoutes }) {
  return (
    <Stack.Navigator initialRouteName={rootScreen} screenOptions={STACK_OPTIONS}>
      {Object.entries(STACK_SCREENS).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
