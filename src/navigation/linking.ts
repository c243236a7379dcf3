import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import { delay } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { APP_LINK_PREFIX } from '../../domain/payment/invoice';

// A provider can append its own query. It is ignored, because a return from checkout proves nothing.
const INVOICE_PATH = /^\/?invoice\/(\d+)(?:[/?#]|$)/;

// React Navigation's own limit: on Android, `Linking.getInitialURL` can stay pending.
const LAUNCH_URL_TIMEOUT_MS = 150;

/** Opens `doira://invoice/<id>`, the link by which a checkout returns to the app. */
export function createLinking(): LinkingOptions<ReactNavigation.RootParamList> {
  let isLaunchUrlConsumed = false;

  return {
    prefixes: [APP_LINK_PREFIX],
    // Only a phone's operating system delivers links with a custom scheme.
    enabled: Platform.select({ native: true, default: false }),

    // The container remounts when the user or the view changes, and the system keeps reporting the launch URL.
    getInitialURL() {
      if (isLaunchUrlConsumed) return null;
      isLaunchUrlConsumed = true;
      return Promise.race([Linking.getInitialURL(), delay(LAUNCH_URL_TIMEOUT_MS).then(() => null)]);
    },

    // A launch shows the invoice on the More tab, which every role has.
    getStateFromPath(path) {
      const invoiceId = INVOICE_PATH.exec(path)?.[1];
      if (!invoiceId) return undefined;
      const routes = [{ name: 'More' }, { name: 'Invoice', params: { invoiceId } }];
      return { routes: [{ name: 'MoreTab', state: { index: 1, routes } }] };
    },

    // A running app shows it on the current tab, so that "back" still leads to the class.
    getActionFromState: state => ({
      type: 'NAVIGATE',
      // Overrides the default target, the tab navigator, so that the focused stack handles the action.
      target: undefined,
      payload: { name: 'Invoice', params: findFocusedRoute(state)?.params },
    }),
  };
}

export const linking = createLinking();
