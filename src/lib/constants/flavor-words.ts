export const TASTING_FIELDS = ["nose", "palate", "finish"] as const;
export type TastingField = (typeof TASTING_FIELDS)[number];

function splitList(text: string): string[] {
  return text.trim().split(/,\s*/);
}

/** The first suggestions for each field, until the user's own words outrank them. */
export const TYPICAL_FLAVOR_WORDS: Record<TastingField, readonly string[]> = {
  nose: splitList("vanilla, honey, peat, apple, citrus, sherry, heather, malt, sea air, oak"),
  palate: splitList("toffee, brine, raisin, leather, clove, smoke, dark chocolate, pepper, oily"),
  finish: splitList("long, short, warming, dry, sweet, smoke, oak, spice, bitter, lingering"),
};

export const FLAVOR_WORDS: ReadonlySet<string> = new Set([
  ...Object.values(TYPICAL_FLAVOR_WORDS).flat(),
  ...splitList(`
    almond, aniseed, apricot, ash, banana, biscuit, blackcurrant, bonfire, brown sugar, butter,
    butterscotch, caramel, cedar, cereal, char, cherry, chocolate, cinnamon, cocoa, coconut, coffee,
    corn, creamy, dates, dill, dried fruit, earth, espresso, fig, floral, fruitcake, fudge, ginger,
    grapefruit, grass, hay, hazelnut, iodine, lemon, licorice, lime, mango, maple, marmalade,
    marzipan, melon, mineral, mint, molasses, nutmeg, orange peel, peach, pear, pecan, pineapple,
    plum, prune, rose, rye bread, salt, seaweed, shortbread, tar, tea, tobacco, treacle, walnut, wax`),
]);
