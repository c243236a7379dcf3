export interface Invoice {
  id: string;
  parentId: string;
}

export type PaymentRefusalReason = never;
