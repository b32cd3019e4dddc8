// TODO: implement.
export type Monitor = object;
