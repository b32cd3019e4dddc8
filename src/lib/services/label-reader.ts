// TODO: implement.
export type LabelReader = object;
