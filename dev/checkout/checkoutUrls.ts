import { z } from 'zod';
import { DEV_CLICK, DEV_PAYME } from '../devSettings';

const checkoutSchema = z.object({
  id: z.string(),
  amount: z.number().positive(),
  returnUrl: z.url({ protocol: /^(https?|doira)$/ }),
});

export type Checkout = z.infer<typeof checkoutSchema>;

/** Reads the part of a checkout URL after the provider's address. Returns undefined if the provider would reject it. */
export type CheckoutParser = (relativeUrl: string) => Checkout | undefined;

export const parsePaymeCheckout: CheckoutParser = relativeUrl => {
  const parameters = Buffer.from(relativeUrl.slice(1), 'base64').toString().split(';');
  const findValue = (name: string) =>
    parameters.find(parameter => parameter.startsWith(`${name}=`))?.slice(name.length + 1);

  if (findValue('m') !== DEV_PAYME.merchantId) return undefined;
  return checkoutSchema.safeParse({
    id: findValue(`ac.${DEV_PAYME.accountField}`),
    amount: Number(findValue('a')) / 100,
    returnUrl: findValue('c'),
  }).data;
};

export const parseClickCheckout: CheckoutParser = relativeUrl => {
  const query = new URLSearchParams(relativeUrl.slice(1));
  const isKnownMerchant =
    query.get('service_id') === DEV_CLICK.serviceId &&
    query.get('merchant_id') === DEV_CLICK.merchantId;
  if (!isKnownMerchant) return undefined;
  return checkoutSchema.safeParse({
    id: query.get('transaction_param'),
    amount: Number(query.get('amount')),
    returnUrl: query.get('return_url'),
  }).data;
};
