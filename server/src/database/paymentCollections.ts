export type PaymentCrmRequest =
  { kind: 'sale'; invoiceId: string } | { kind: 'voidSale'; invoiceId: string };

export interface PaymentCollections {
  paymentAttempts: { id: string };
}
