// TODO: implement.
export type Billing = object;
