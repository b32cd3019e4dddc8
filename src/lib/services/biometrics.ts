// TODO: implement.
export type Biometrics = object;
