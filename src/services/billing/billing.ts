export type Billing = Record<string, never>;
