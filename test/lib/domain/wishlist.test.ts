import fc from "fast-check";

import {
  addWishItem,
  calculateTargetDifference,
  deleteWishItem,
  editWishItem,
  sortWishItems,
} from "@/lib/domain/wishlist";
import { applyChange, createCatalogFixture, createWishItemFixture } from "@test/support/fixtures";

describe("changes", () => {
  const item = createWishItemFixture({ note: "Ask at the shop" });
  const otherItem = createWishItemFixture();
  const catalog = createCatalogFixture({ wishlist: [item, otherItem] });
  const input = { name: "Brora 30", currency: "EUR" };

  it("appends a new item with an id", () => {
    const { wishlist } = applyChange(catalog, addWishItem(input));

    expect(wishlist).toEqual([item, otherItem, { ...input, id: expect.any(String) }]);
  });

  it("replaces every field of an edited item", () => {
    const { wishlist } = applyChange(catalog, editWishItem(item.id, input));

    expect(wishlist).toEqual([{ ...input, id: item.id }, otherItem]);
  });

  it("stores the edit of a removed item as a new item", () => {
    const { wishlist } = applyChange(catalog, editWishItem("removed", input));

    expect(wishlist).toMatchObject([item, otherItem, input]);
  });

  it("deletes only the named item", () => {
    expect(applyChange(catalog, deleteWishItem(item.id)).wishlist).toEqual([otherItem]);
  });
});

describe("calculateTargetDifference", () => {
  it.each([{ targetPrice: 320 }, { lastSeenPrice: 295 }])("is undefined for only %j", (prices) => {
    expect(calculateTargetDifference(createWishItemFixture(prices))).toBeUndefined();
  });

  it("is exact to the penny", () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (targetPence, lastSeenPence) => {
        const item = createWishItemFixture({
          targetPrice: targetPence / 100,
          lastSeenPrice: lastSeenPence / 100,
        });

        expect(calculateTargetDifference(item)).toEqual({
          amount: (lastSeenPence - targetPence) / 100,
          currency: "GBP",
        });
      }),
    );
  });
});

describe("sortWishItems", () => {
  it("orders by price relative to target, whatever the currency", () => {
    const itemAtDoubleTarget = createWishItemFixture({ targetPrice: 50, lastSeenPrice: 100 });
    const itemUnderTarget = createWishItemFixture({ targetPrice: 320, lastSeenPrice: 295 });
    const itemNearTarget = createWishItemFixture({
      targetPrice: 9000,
      lastSeenPrice: 9900,
      currency: "JPY",
    });

    expect(sortWishItems([itemAtDoubleTarget, itemUnderTarget, itemNearTarget])).toEqual([
      itemUnderTarget,
      itemNearTarget,
      itemAtDoubleTarget,
    ]);
  });

  it("puts items that lack a price last, the newest first", () => {
    const olderItem = createWishItemFixture({ targetPrice: 50 });
    const pricedItem = createWishItemFixture({ targetPrice: 50, lastSeenPrice: 500 });
    const newerItem = createWishItemFixture();

    expect(sortWishItems([olderItem, pricedItem, newerItem])).toEqual([
      pricedItem,
      newerItem,
      olderItem,
    ]);
  });
});
