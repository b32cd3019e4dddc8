import brandGroups from "./brands.json";
import distilleryGroups from "./distilleries.json";

export type Distillery = { name: string; country: string; region?: string };

/** A name that a bottle is sold under. A brand has no `distillery` if it is blended or sourced. */
export type Producer = { name: string; distillery?: Distillery };

export const DISTILLERIES: readonly Distillery[] = distilleryGroups.flatMap(
  ({ names, ...origin }) => names.map((name) => ({ name, ...origin })),
);

const BRANDS: readonly Producer[] = brandGroups.flatMap((group) => {
  const distillery = DISTILLERIES.find(({ name }) => name === group.distillery);
  return group.names.map((name) => ({ name, distillery }));
});

export const PRODUCERS: readonly Producer[] = [
  ...DISTILLERIES.map((distillery) => ({ name: distillery.name, distillery })),
  ...BRANDS,
];
