import { parseLabelValues } from "./label-fixtures";

describe("name", () => {
  it.each([
    ["CAOLILA|AGED 14 YEARS", "Caol Ila 14"],
    ["LAGAVULIM|AGED 16 YEARS", "Lagavulin 16"],
    ["8UNNAHA8HA1N", "Bunnahabhain"],
    ["ENMORANGIE|10 years old", "Glenmorangie 10"],
    ["BUFFALO|TRACE|BOURBON WHISKEY", "Buffalo Trace"],
    ["TALISKER STORM|SINGLE MALT", "Talisker Storm"],
    ["THE BALVENIE|DOUBLEWOOD|AGED 12 YEARS|Dufftown, Banffshire", "Balvenie 12 DoubleWood"],
    ["GLEN ELGIN|2008|Aged 14 years", "Glen Elgin 2008 14 Year Old"],
    ["KNOB CREEK|STRAIGHT RYE WHISKEY", "Knob Creek Rye"],
    ["TOMATIN|PRIVATESELECTION", "Tomatin Private Selection"],
    ["HERON POINT|SINGLE MALT WHISKY|AGED 5 YEARS", "Heron Point 5"],
    ["MAKER'S MARK|46|BOURBON WHISKY", "Maker's Mark 46"],
    ["CLENCOYNE|SINGLE MALT", "Glengoyne"],
    ["CAOL ILA|UNPEATED", "Caol Ila Unpeated"],
    ["DEANSTON|MADEIRACAS", "Deanston Madeira Cask"],
    ["HERON POINT|BOURBON|80% YELLOW CORN", "Heron Point"],
    ["DEANSTON|SEAGRASS|SINGLE MALT|70cl", "Deanston Seagrass"],
    ["TWO HERONS|SINGLE MALT", "Two Herons"],
    ["TheHERON|SINGLE MALT", "Heron"],
    ["HERON|POINT|SINGLE MALT", "Heron Point"],
    ["HeronPoint|SINGLE MALT", "Heron Point"],
    ["HER0N POINT|SINGLE MALT", "Heron Point"],
    ["REDWOOD EMPIRE|BOURBON WHISKEY", "Redwood Empire"],
    ["J.W.DANT|BOURBON WHISKEY", "J.W. Dant"],
    ["MCCARTHY'S|SINGLE MALT", "McCarthy's"],
    ["HEROM POINT|BOURBON|Bottled by Heron Point Distillery", "Heron Point"],
    ["SALTY DOG|SOCIETY CASK NO: 53.412|AGE 11 YEARS", "SMWS 53.412 Salty Dog"],
  ])("reads %s as %s", (text, expectedName) => {
    expect(parseLabelValues(text).name).toBe(expectedName);
  });

  it.each([
    "SINGLEMALTSCOTCHWHISKY|70cl",
    "EXIT|Push bar to open",
    "no warranty is given",
    "SINGLE BARREL|BOURBON WHISKEY",
    "XRNDL|TEITH|SINGLE MALT",
    "SINGLE MALT|ELGIN,SCOTLAND",
  ])("proposes nothing for %s", (text) => {
    expect(parseLabelValues(text).name).toBeUndefined();
  });

  it("starts with the distillery when the bottler has the largest text", () => {
    const { name } = parseLabelValues(
      ["CADENHEAD'S", 10, 10, 80, 12],
      ["Distilled at Mortlach Distillery", 25, 50, 50, 2],
      ["Aged 19 years", 35, 55, 30, 3],
    );

    expect(name).toBe("Mortlach 19 Cadenhead");
  });

  it("skips the category when it has the largest text", () => {
    const { name } = parseLabelValues(
      ["HERON POINT", 30, 10, 40, 6],
      ["BOURBON", 10, 30, 80, 15],
      ["45% ALC/VOL", 35, 80, 30, 3],
    );

    expect(name).toBe("Heron Point");
  });

  it.each([
    ["a misread category", "HIGHLAND SINGLE MALI"],
    ["a clipped generic word", "ORTED"],
    ["a bottle number", "0412"],
    ["a health notice", "DRINK RESPONSIBLY"],
    ["a slogan", "RICH & MELLOW"],
    ["generic words that resemble a bottler", "SINGLE MALT|CASK SELECTION"],
    ["a place", "TEXAS"],
    ["a date", "Distilled September 2004"],
    ["a short unknown word", "Port Fas"],
    ["a description of the cask", "AGED IN AMERICAN OAK"],
  ])("skips %s below the brand", (_description, text) => {
    expect(parseLabelValues("BALCONES|70cl", text, "46%|WHISKY").name).toBe("Balcones");
  });

  it.each([
    ["reads unknown words just below the brand", 30, 21, "Deanston Teith"],
    ["skips unknown words beside the brand's column", 2, 21, "Deanston"],
    ["skips unknown words below the small print", 30, 80, "Deanston"],
  ])("%s", (_description, x, y, expectedName) => {
    const { name } = parseLabelValues(
      ["DEANSTON", 10, 10, 80, 10],
      ["TEITH", x, y, 40, 5],
      ["SINGLE MALT", 35, 40, 30, 2],
      ["SCOTCH WHISKY", 35, 43, 30, 2],
      ["70cl 46%vol", 40, 46, 20, 2],
    );

    expect(name).toBe(expectedName);
  });

  it("reads unknown words between the brand and the category", () => {
    const { name } = parseLabelValues(
      "DEANSTON|70cl|46%|ESTD 1966|TEITH|SINGLE MALT|SCOTCH|WHISKY|SCOTLAND",
    );

    expect(name).toBe("Deanston Teith");
  });

  it("skips the brand of the next bottle", () => {
    const { name } = parseLabelValues(["DEANSTON", 5, 10, 50, 10], ["TOMATIN", 60, 10, 40, 10]);

    expect(name).toBe("Deanston");
  });

  it("skips a signature", () => {
    const { name } = parseLabelValues(
      ["DEANSTON", 10, 10, 80, 10],
      ["Moira Baird", 30, 70, 40, 6],
      ["MASTER DISTILLER", 35, 77, 30, 2],
      ["70cl", 10, 90, 8, 2],
    );

    expect(name).toBe("Deanston");
  });
});

describe("distillery", () => {
  it.each([
    ["LAPHROAIG|Port Ellen, Isle of Islay", "Laphroaig"],
    ["LEDAIG|Distilled at Tobermory Distillery", "Tobermory"],
    ["Distilled and bottled by Heron Point", "Heron Point"],
    ["OLD PULTENEY", "Pulteney"],
    ["Bottled by Heron Point Distillery", "Heron Point"],
  ])("reads %s as %s", (text, expectedDistillery) => {
    expect(parseLabelValues(text).distillery).toBe(expectedDistillery);
  });

  it.each([
    "Distilled at a secret Speyside distillery",
    "EAGLE RARE",
    "SINGLE MALT",
    "SAKURA|WOOD",
    "eronpoint|Distillery",
  ])("proposes nothing for %s", (text) => {
    expect(parseLabelValues(text).distillery).toBeUndefined();
  });
});

it.each([
  ["ISLAY SINGLE MALT", "Islay"],
  ["MACALLAN|HIGHLAND SINGLE MALT", "Speyside"],
  ["Malts from Islay and Speyside", undefined],
])("reads the region of %s as %s", (text, expectedRegion) => {
  expect(parseLabelValues(text).region).toBe(expectedRegion);
});

it.each([
  ["SINGLE|MALT|Matured in bourbon casks", "single malt"],
  ["BLENDED MALT SCOTCH WHISKY", "blended malt"],
  ["Blended Scotch Whisky", "blend"],
  ["KENTUCKYSTRAIGHTBOURBON", "bourbon"],
  ["STRAIGHT RYE WHISKEY", "rye"],
  ["SINGLE GRAIN", "grain"],
  ["Finished in rye casks", undefined],
])("reads the category of %s as %s", (text, expectedCategory) => {
  expect(parseLabelValues(text).category).toBe(expectedCategory);
});
