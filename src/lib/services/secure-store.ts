// TODO: implement.
export type SecureStore = object;
