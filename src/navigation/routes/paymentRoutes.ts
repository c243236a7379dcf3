export type PaymentRoutes = {
  BuyPackage: { childId: string };
  Invoice: { invoiceId: string };
  PaymentHistory: undefined;
  StaffInbox: undefined;
};
