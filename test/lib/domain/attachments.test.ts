import fc from "fast-check";

import { addDocument, deleteDocument, editDocument } from "@/lib/domain/documents";
import { ProRequiredError } from "@/lib/domain/errors";
import {
  addPhotos,
  deletePhoto,
  movePhoto,
  replacePrimaryPhoto,
  setPrimaryPhoto,
} from "@/lib/domain/photos";
import {
  applyChange,
  createBottleFixture,
  createCatalogFixture,
  createPhotoFixture,
} from "@test/support/fixtures";

const BOTTLE_ID = "bottle";
const RECEIPT = { id: "receipt", fileUri: "receipt.pdf", kind: "receipt", title: "Invoice" };

function createPhotos(ids) {
  return [...ids].map((id, index) => createPhotoFixture({ id, isPrimary: index === 0 }));
}

function changeBottle({ proUnlocked = false, ...overrides }, change) {
  const bottles = [createBottleFixture({ id: BOTTLE_ID, ...overrides })];
  const catalog = createCatalogFixture({ bottles, settings: { proUnlocked } });
  return applyChange(catalog, change).bottles[0];
}

function getPrimaryIds({ photos }) {
  return photos.filter(({ isPrimary }) => isPrimary).map(({ id }) => id);
}

describe("photos", () => {
  it("makes a free bottle's first photo its primary", () => {
    const bottle = changeBottle({}, addPhotos(BOTTLE_ID, [createPhotoFixture({ id: "a" })]));

    expect(getPrimaryIds(bottle)).toEqual(["a"]);
  });

  it.each([
    ["", ["x"]],
    ["ab", ["x", "b"]],
  ])("replaces only the primary of the photos %j, without Pro", (ids, expectedIds) => {
    const change = replacePrimaryPhoto(BOTTLE_ID, createPhotoFixture({ id: "x" }));

    const bottle = changeBottle({ photos: createPhotos(ids) }, change);

    expect(bottle.photos.map(({ id }) => id)).toEqual(expectedIds);
    expect(getPrimaryIds(bottle)).toEqual(["x"]);
  });

  it("requires Pro for a second photo", () => {
    const change = addPhotos(BOTTLE_ID, [createPhotoFixture()]);

    expect(() => changeBottle({ photos: createPhotos("a") }, change)).toThrow(ProRequiredError);
  });

  it("refuses a 21st photo even with Pro", () => {
    const photos = Array.from({ length: 20 }, () => createPhotoFixture());
    const change = addPhotos(BOTTLE_ID, [createPhotoFixture()]);

    expect(() => changeBottle({ photos, proUnlocked: true }, change)).toThrow("at most 20");
  });

  it("reorders restored photos on the free tier", () => {
    const { photos } = changeBottle({ photos: createPhotos("abc") }, movePhoto(BOTTLE_ID, "a", 1));

    expect(photos.map(({ id }) => id)).toEqual(["b", "a", "c"]);
  });

  it("keeps the primary when another photo moves to the front", () => {
    const bottle = changeBottle({ photos: createPhotos("abc") }, movePhoto(BOTTLE_ID, "c", 0));

    expect(getPrimaryIds(bottle)).toEqual(["a"]);
  });

  it("promotes the first remaining photo when the primary is deleted", () => {
    const bottle = changeBottle({ photos: createPhotos("abc") }, deletePhoto(BOTTLE_ID, "a"));

    expect(getPrimaryIds(bottle)).toEqual(["b"]);
  });

  it("keeps every photo and one primary through any moves and primary changes", () => {
    const idArbitrary = fc.constantFrom(..."abcd", "unknown");
    const changeArbitrary = fc.oneof(
      idArbitrary.map((id) => setPrimaryPhoto(BOTTLE_ID, id)),
      fc.tuple(idArbitrary, fc.nat(3)).map(([id, index]) => movePhoto(BOTTLE_ID, id, index)),
    );
    fc.assert(
      fc.property(fc.array(changeArbitrary), (changes) => {
        const bottle = changes.reduce(changeBottle, { photos: createPhotos("abcd") });

        expect(bottle.photos.map(({ id }) => id).sort()).toEqual([..."abcd"]);
        expect(getPrimaryIds(bottle)).toHaveLength(1);
      }),
    );
  });
});

describe("documents", () => {
  it("requires Pro to add one", () => {
    expect(() => changeBottle({}, addDocument(BOTTLE_ID, RECEIPT))).toThrow(ProRequiredError);
  });

  it("refuses a 21st", () => {
    const bottle = { documents: Array(20).fill(RECEIPT), proUnlocked: true };

    expect(() => changeBottle(bottle, addDocument(BOTTLE_ID, RECEIPT))).toThrow("at most 20");
  });

  it("edits a restored document on the free tier", () => {
    const details = { kind: "certificate", title: "Cask certificate" };
    const change = editDocument(BOTTLE_ID, RECEIPT.id, details);

    expect(changeBottle({ documents: [RECEIPT] }, change).documents).toEqual([
      { ...RECEIPT, ...details },
    ]);
  });

  it("deletes only the given document", () => {
    const documents = [RECEIPT, { ...RECEIPT, id: "other" }];

    expect(changeBottle({ documents }, deleteDocument(BOTTLE_ID, "other")).documents).toEqual([
      RECEIPT,
    ]);
  });
});
