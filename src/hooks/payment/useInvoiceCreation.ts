import { StackActions, useNavigation } from '@react-navigation/native';
import type { FunctionOutput } from '../../../domain/contract';
import { useServices } from '../useServices';

type InvoiceLinks = FunctionOutput<'createInvoice'>;

/** Returns a function that creates the invoice, passes it to `openLink`, and replaces the screen with it. */
export function useInvoiceCreation(childId: string, packageId: string) {
  const { backend } = useServices();
  const navigation = useNavigation();

  return async (openLink: (links: InvoiceLinks) => Promise<void>) => {
    const links = await backend.callFunction('createInvoice', { childId, packageId });
    // The user went back or to another tab while the call was in flight.
    if (!navigation.isFocused()) return;
    await openLink(links);
    navigation.dispatch(StackActions.replace('Invoice', { invoiceId: links.invoiceId }));
  };
}
