function splitList(text: string): string[] {
  return text.trim().split(/,\s*/);
}

const NAME_PREFIXES = splitList(`
  Aber, Ard, Auch, Bal, Ben, Blair, Brae, Cairn, Craig, Dal, Drum, Dun, Fetter, Garn, Glen, Inch,
  Inver, Kil, Kin, Knock, Loch, Mon, Pit, Ross, Strath, Tam, Tober, Tor, Tulli, Wolf`);
const NAME_INFIXES = ["", "a", "na", "ma"];
const NAME_SUFFIXES = splitList(`
  beg, bowie, burn, cadam, corrie, dhu, dour, farclas, garry, goyne, haven, keith, lachie, lossie,
  more, nock, rinnes, ross, spey, tyne, vaig, whinnie`);

/** 2,640 invented place names. */
export const PLACE_NAMES = NAME_PREFIXES.flatMap((prefix) =>
  NAME_INFIXES.flatMap((infix) => NAME_SUFFIXES.map((suffix) => prefix + infix + suffix)),
);

export const DISTILLERY_NAMES = splitList(`
  Aberlour, Ardbeg, Arran, Balblair, Balvenie, Benriach, Blanton's, Bowmore, Bruichladdich,
  Buffalo Trace, Bunnahabhain, Caol Ila, Clynelish, Dalmore, Deanston, Four Roses, Glenfarclas,
  Glenfiddich, Glenlivet, Glenmorangie, Hakushu, Highland Park, Kavalan, Kilchoman, Lagavulin,
  Laphroaig, Ledaig, Linkwood, Longmorn, Macallan, Mortlach, Oban, Pōkeno, Redbreast, Springbank,
  Talisker, Tamdhu, Tomatin, Wild Turkey, Yamazaki`);

export const EDITION_NAMES = splitList(`
  Cask Strength, Single Cask, Small Batch, Reserve, Vintage, Limited Edition, Private Selection,
  Double Wood, Peated, Heritage, Signature, Old Particular`);

export const REGION_NAMES = splitList(
  "Islay, Speyside, Highlands, Lowlands, Campbeltown, Islands, Kentucky",
);
export const CASK_TYPES = splitList(
  "Bourbon barrel, Oloroso butt, Refill hogshead, Port pipe, Virgin oak",
);
export const SELLER_NAMES = splitList(
  "Distillery shop, Auction, Corner merchant, Airport, A friend",
);

export const FLAVOR_WORDS = splitList(`
  almond, apple, apricot, ash, banana, biscuit, brine, butterscotch, caramel, cedar, cherry,
  chocolate, cinnamon, clove, coconut, coffee, fig, ginger, hay, heather, honey, iodine, leather,
  lemon, malt, mint, nutmeg, oak, orange, peach, pear, peat, pepper, plum, raisin, smoke, tar,
  tobacco, toffee, vanilla, walnut, wax`);
