import { parseLabelValues } from "./label-fixtures";

describe("age", () => {
  it.each([
    ["AGED15YEARS", 15],
    ["12 Year Old", 12],
    ["18-year-old", 18],
    ["21 y.o.", 21],
    ["12 ans d'âge", 12],
    ["10 Jahre alt", 10],
    ["GUARANTEED TEN YEARS OLD", 10],
    ["Aged Sixteen Years", 16],
    ["TWENTY-ONE YEARS OLD", 21],
    ["AGED I2 YEARS", 12],
    ["AGED 1O YEARS", 10],
    ["AGED 1B YEARS", 18],
    ["AGED 1 2 YEARS", 12],
    ["Matured for 12 long years", 12],
    ["YEARS 8 OLD", 8],
    ["Age: 9", 9],
    ["AGED|16|YEARS", 16],
    ["AGED|YEARS|23", 23],
    ["TWELUE|YEARS OLD", 12],
    ["Aged at least 4 years|Age 9 years", 9],
    ["AGEDl7tEARS", 17],
    ["7|VFANS OLD", 7],
    ["HERON STONE 19|YEARS OLD", 19],
    ["DEANSTON|EIGHTEEN", 18],
    ["Heron Point 9 Year Straight Bourbon Whiskey", 9],
    ["DEANSTON|21|WINTER EDITION", 21],
    ["Distilled 1990|31|Bottled 2022", 31],
  ])("reads %s as %d", (text, expectedAge) => {
    expect(parseLabelValues(text).age).toBe(expectedAge);
  });

  it.each([
    "ESTD 1815",
    "Vintage 2008",
    "OLD No. 7 BRAND",
    "200 YEARS",
    "Celebrating 25 years",
    "Our family has made whisky here for 60 years",
    "You must be 21 years old",
    "Aged 6-8 years",
    "Aged up to 12 years",
    "Batch|12",
    "CHAPTER|TEN",
    "YELLOWSTONE|YEARS OLD",
  ])("proposes nothing for %s", (text) => {
    expect(parseLabelValues(text).age).toBeUndefined();
  });

  it("reads a number that stands between its captions but is recognized elsewhere", () => {
    const { age } = parseLabelValues(
      ["23", 45, 48, 10, 7],
      ["PRODUCT OF SCOTLAND", 30, 90, 40, 2],
      ["AGED", 30, 50, 12, 3],
      ["YEARS", 58, 50, 14, 3],
    );

    expect(age).toBe(23);
  });
});

describe("strength", () => {
  it.each([
    ["700ml46%", 46],
    ["46,0% vol", 46],
    ["48. 3% Vol.", 48.3],
    ["4O% ALC/VOL", 40],
    ["ALC./VOL. 57.15%", 57.15],
    ["463%VOL", 46.3],
    ["435%V0L", 43.5],
    ["S4.2%", 54.2],
    ["4396VOL", 43],
    ["ABV: 52", 52],
    ["alc. 55.2", 55.2],
    ["STRENGTH|58.9", 58.9],
    ["75% corn|21% rye|47% alc by vol", 47],
    ["100% ISLAY|50%", 50],
    ["101 PROOF|50.4% ALC/VOL", 50.4],
    ["KENTUCKY BOURBON|100 PROOF", 50],
    ["PROOF|125.4", 62.7],
    ["SCOTCH WHISKY|100° PROOF", 57.1],
    ["SCOTCH WHISKY|86 PROOF", 43],
  ])("reads %s as %d", (text, expectedAbv) => {
    expect(parseLabelValues(text).strengthAbv).toBe(expectedAbv);
  });

  it.each(["Mash bill: 70% corn", "100% malted barley", "BARREL PROOF 750ml", "30% lighter glass"])(
    "proposes nothing for %s",
    (text) => {
      expect(parseLabelValues(text).strengthAbv).toBeUndefined();
    },
  );
});

describe("size", () => {
  it.each([
    ["70cl", 700],
    ["0,7 L", 700],
    ["700mle", 700],
    ["700ml46%", 700],
    ["35cl ℮", 350],
    ["5cl", 50],
    ["1 LITRE", 1000],
    ["1.75L", 1750],
    ["75O ML", 750],
    ["70c1", 700],
    ["70d", 700],
    ["750 m", 750],
    ["I LITRE", 1000],
    ["26⅔ FL. OZS.", 757],
    ["4/5 QUART", 757],
    ["13 1/3 fl oz", 379],
    ["750|ML", 750],
  ])("reads %s as %d ml", (text, expectedSizeMl) => {
    expect(parseLabelValues(text).sizeMl).toBe(expectedSizeMl);
  });

  it.each([
    "25ml = 1 unit",
    "222 kcal per 100ml",
    "Matured in a 250 litre cask",
    "1 LIMITED RELEASE",
  ])("proposes nothing for %s", (text) => {
    expect(parseLabelValues(text).sizeMl).toBeUndefined();
  });
});

describe("cask number", () => {
  it.each([
    ["CASK No. 3107", "3107"],
    ["CASKNO31O7", "3107"],
    ["Cask Nº 29.250", "29.250"],
    ["Cask number: 12/345", "12/345"],
    ["BARREL #23-4K", "23-4K"],
    ["Cask No: W1203A Bottle No: 12", "W1203A"],
    ["Cask Nos 1234 & 1235", "1234 & 1235"],
    ["CASKNO.12AGED10YEARS", "12"],
    ["BARRELN2051", "2051"],
    ["Barref No. 88", "88"],
    ["Hogshead 800123", "800123"],
    ["Cask No.|0412", "0412"],
    ["BARREL|#17", "17"],
  ])("reads %s as %s", (text, expectedCode) => {
    expect(parseLabelValues(text).caskNumber).toBe(expectedCode);
  });

  it.each([
    "Bottle No. 114",
    "Batch #12",
    "Rick No. 33",
    "DSP-KY-113",
    "CASK STRENGTH 58.1%",
    "SHERRY CASK 2011",
    "No. of casks|4",
    "Cask No.|12.03.2009",
    "Bottle No.|Cask No.|12|3107",
  ])("proposes nothing for %s", (text) => {
    expect(parseLabelValues(text).caskNumber).toBeUndefined();
  });

  it("reads the value below its caption in a table", () => {
    const { caskNumber } = parseLabelValues(
      ["BOTTLE No.", 10, 50, 20, 2],
      ["CASK No.", 60, 50, 16, 2],
      ["212", 16, 53, 8, 3],
      ["5540", 63, 53, 10, 3],
    );

    expect(caskNumber).toBe("5540");
  });

  it("reads the value beside its caption in a table", () => {
    const { caskNumber } = parseLabelValues(
      ["Cask No.", 10, 50, 16, 3],
      ["Bottle No.", 10, 54, 20, 3],
      ["5540", 40, 50, 10, 3],
      ["212", 40, 54, 8, 3],
    );

    expect(caskNumber).toBe("5540");
  });

  it("does not take a large age beside its caption", () => {
    const { caskNumber } = parseLabelValues(
      ["CASK No.", 10, 50, 16, 2],
      ["8", 40, 45, 12, 12],
      ["5540", 10, 53, 10, 2],
    );

    expect(caskNumber).toBe("5540");
  });

  it("does not take the value of another caption when its own is missing", () => {
    const { caskNumber } = parseLabelValues(
      ["BOTTLE No.", 10, 44, 20, 2],
      ["212", 14, 46, 8, 3],
      ["CASK No.", 10, 51, 16, 2],
    );

    expect(caskNumber).toBeUndefined();
  });
});
