export interface PurchaseRequest {
  id: string;
  parentId: string;
}
