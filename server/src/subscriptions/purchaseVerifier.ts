export type PurchaseVerifiers = object;
