// TODO: implement.
export type ScreenPrivacy = object;
