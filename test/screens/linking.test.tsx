import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getInvoiceAppLink } from '../../domain/payment/invoice';
import { createLinking } from '../../src/navigation/linking';

const INVOICE_ROUTE = { name: 'Invoice', params: { invoiceId: '100042' } };
const INVOICE_LINK = getInvoiceAppLink('100042');

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

// The navigators set timers that would otherwise fire outside `act`.
jest.useFakeTimers();

const EmptyScreen = () => null;

function TabStack({ route }) {
  return (
    <Stack.Navigator
      initialRouteName={route.name.replace('Tab', '')}
      screenOptions={{ headerShown: false, animation: 'none' }}
    >
      {['Schedule', 'More', 'Invoice'].map(name => (
        <Stack.Screen key={name} name={name} component={EmptyScreen} />
      ))}
    </Stack.Navigator>
  );
}

async function renderNavigation(linking, launchUrl = null) {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const view = render(
    <NavigationContainer ref={navigation} linking={linking}>
      <Tabs.Navigator tabBar={EmptyScreen} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="ScheduleTab" component={TabStack} />
        <Tabs.Screen name="MoreTab" component={TabStack} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  return view;
}

function receiveLink(url) {
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  act(() => onLink({ url }));
}

function expectInvoiceAbove(screenName) {
  expect(navigation.getCurrentRoute()).toMatchObject(INVOICE_ROUTE);
  act(() => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe(screenName);
}

test('a link that launches the app opens the invoice', async () => {
  await renderNavigation(createLinking(), INVOICE_LINK);

  expectInvoiceAbove('More');
});

test('the launch link is not opened again for the next user', async () => {
  const linking = createLinking();
  (await renderNavigation(linking, INVOICE_LINK)).unmount();

  await renderNavigation(linking, INVOICE_LINK);

  expect(navigation.getCurrentRoute().name).toBe('Schedule');
});

test("a link with a provider's query opens the invoice on the current tab", async () => {
  await renderNavigation(createLinking());

  receiveLink(`${INVOICE_LINK}?payment_status=2`);

  expectInvoiceAbove('Schedule');
});

test('a link to the invoice in front adds no second screen', async () => {
  await renderNavigation(createLinking());
  act(() => navigation.navigate('Invoice', INVOICE_ROUTE.params));

  receiveLink(INVOICE_LINK);

  expectInvoiceAbove('Schedule');
});

test('an unknown link is ignored', async () => {
  await renderNavigation(createLinking());

  receiveLink('doira://invoice/not-an-id');

  expect(navigation.getCurrentRoute().name).toBe('Schedule');
});
