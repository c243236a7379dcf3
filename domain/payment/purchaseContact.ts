/** Whom staff call about a purchase. It is a copy, because staff cannot read users or children. */
export interface PurchaseContact {
  /** The uid of the adult who began the purchase. Empty, like the other fields, after account deletion. */
  contactId: string;
  contactName: string;
  contactPhone: string;
  childName: string;
}
