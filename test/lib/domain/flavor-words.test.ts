import fc from "fast-check";

import { rankFlavorWords, suggestFlavorWords } from "@/lib/domain/flavor-words";
import { createBottleFixture, createJournalEntryFixture } from "@test/support/fixtures";

function createBottlesWithNoses(...noses) {
  return noses.map((nose) =>
    createBottleFixture({ journalEntries: [createJournalEntryFixture({ nose })] }),
  );
}

describe("rankFlavorWords", () => {
  it("puts the most used first, ignoring case and separators", () => {
    const bottles = createBottlesWithNoses("Tar, damp earth", "Fig and Damp earth.", "fig; FIG");

    expect(rankFlavorWords(bottles, "nose").slice(0, 3)).toEqual(["fig", "damp earth", "tar"]);
  });

  it("takes only known flavors from a sentence", () => {
    const bottles = createBottlesWithNoses("A great deal of marzipan at first");

    expect(rankFlavorWords(bottles, "nose").slice(0, 2)).toEqual(["marzipan", "vanilla"]);
  });

  it("starts an unused field with its typical words", () => {
    const bottles = createBottlesWithNoses("Fig");

    expect(rankFlavorWords(bottles, "finish").slice(0, 2)).toEqual(["long", "short"]);
  });
});

describe("suggestFlavorWords", () => {
  const rankedWords = ["vanilla", "pear", "pear drops"];

  it.each([
    ["", "Vanilla"],
    ["Fig", "Fig, vanilla"],
    ["Fig, ", "Fig, vanilla"],
    ["Fig and ", "Fig and vanilla"],
    ["Shy at first.", "Shy at first. Vanilla"],
    ["Fig, van", "Fig, vanilla"],
    ["Van", "Vanilla"],
  ])("turns %j into %j", (text, expectedText) => {
    expect(suggestFlavorWords(rankedWords, text)[0].resultText).toBe(expectedText);
  });

  it("leaves out a word that the text has", () => {
    const words = suggestFlavorWords(rankedWords, "Vanilla, fig").map(({ word }) => word);

    expect(words).toEqual(["pear", "pear drops"]);
  });

  it("keeps a complete word that also starts a longer one", () => {
    const texts = suggestFlavorWords(rankedWords, "Pear").map(({ resultText }) => resultText);

    expect(texts).toEqual(["Pear, vanilla", "Pear, pear drops"]);
  });

  it("never drops a typed letter", () => {
    const getLetters = (text) => text.toLowerCase().replace(/\W/g, "");
    const fragments = fc.constantFrom("Van", "pe", "ar", "fig", "and", " ", ",", ".", "\n");

    fc.assert(
      fc.property(fc.string({ unit: fragments }), (text) => {
        for (const { resultText } of suggestFlavorWords(rankedWords, text)) {
          expect(getLetters(resultText).startsWith(getLetters(text))).toBe(true);
        }
      }),
    );
  });
});
