import type { StackNavigationOptions } from '@react-navigation/stack';

/** `Page` draws the header. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
