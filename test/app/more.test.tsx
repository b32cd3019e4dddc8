import { screen } from "@testing-library/react-native";
import { Appearance, Platform } from "react-native";

import { createFakeServices } from "@test/support/fake-services";
import { enterText, pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

describe("More", () => {
  it.each([
    ["Journal", "/journal"],
    ["Backup and restore", "/backup"],
    ["Import spreadsheet", "/import"],
    ["Export CSV", "/export"],
    ["Preferences", "/preferences"],
    ["About", "/about"],
  ])("opens %s", async (title, expectedPathname) => {
    const { getPathname } = await renderApp({ initialUrl: "/more" });

    await pressButton(title);

    expect(getPathname()).toBe(expectedPathname);
  });

  it("says how old the last backup is", async () => {
    await renderApp({ initialUrl: "/more", settings: { lastBackupAt: "2026-12-28T12:00:00Z" } });

    expect(screen.getByText("Last backup 12 days ago")).toBeVisible();
  });

  it("is shown again after the reopened guide", async () => {
    await renderApp({ initialUrl: "/more" });

    await pressButton("Getting started");
    await pressButton("Skip");

    expect(screen.getByRole("heading", { name: "More" })).toBeVisible();
  });
});

describe("Preferences", () => {
  it.each([
    ["Dark", { theme: "dark" }],
    ["US fl oz", { volumeUnit: "oz" }],
    ["US proof", { strengthUnit: "proof" }],
  ])("stores the choice %s", async (label, expectedSettings) => {
    const { loadCatalog } = await renderApp({ initialUrl: "/preferences" });

    await pressControl("radio", label);

    expect((await loadCatalog()).settings).toMatchObject(expectedSettings);
  });

  it("applies the chosen theme to the phone's own controls", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    await renderApp({ initialUrl: "/preferences" });

    await pressControl("radio", "Dark");

    expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  });

  it("stores the default currency", async () => {
    const { loadCatalog } = await renderApp({ initialUrl: "/preferences" });

    await pressButton("Currency");
    await enterText("Search currencies", "SEK");
    await pressControl("radio", "SEK");

    expect((await loadCatalog()).settings.defaultCurrency).toBe("SEK");
  });

  it("stores a 1.5 oz pour as 44 ml and shows it as 1.5 oz", async () => {
    const { loadCatalog } = await renderApp({
      initialUrl: "/preferences",
      settings: { volumeUnit: "oz" },
    });

    await pressButton("Pour");
    await pressControl("radio", "1.5 oz");
    await pressButton("Save");

    expect((await loadCatalog()).settings.defaultPourMl).toBe(44);
    expect(screen.getByRole("button", { name: "Pour, 1.5 oz" })).toBeVisible();
  });

  it("stores a typed default bottle size", async () => {
    const { loadCatalog } = await renderApp({ initialUrl: "/preferences" });

    await pressButton("Bottle size");
    await enterText("Size", "75cl");
    await pressButton("Save");

    expect((await loadCatalog()).settings.defaultBottleSizeMl).toBe(750);
  });
});

describe("About", () => {
  afterEach(() => jest.replaceProperty(Platform, "OS", "ios"));

  it("shows the version", async () => {
    await renderApp({ initialUrl: "/about" });

    expect(screen.getByText("Version 1.0.0")).toBeVisible();
  });

  it.each([
    [false, /crashes and timings stays here/],
    [true, /Crashes and timings are sent to us/],
  ])("says where diagnostics go when hasEndpoint is %s", async (hasEndpoint, expectedText) => {
    const services = createFakeServices();
    services.monitor.hasEndpoint = hasEndpoint;

    await renderApp({ services, initialUrl: "/about" });

    expect(screen.getByText(/crashes and timings/i)).toHaveTextContent(expectedText);
  });

  it("discloses Google's usage metrics on Android", async () => {
    await renderApp({ initialUrl: "/more" });
    jest.replaceProperty(Platform, "OS", "android");

    await pressButton("About");

    expect(screen.getByText(/ML Kit .* Play Billing/)).toBeVisible();
  });

  it("shows the copyright and license of the fonts", async () => {
    await renderApp({ initialUrl: "/about" });

    await pressButton("Open-source notices");
    await pressButton("OFL-1.1");

    expect(screen.getByText(/The Fraunces Project Authors/)).toBeVisible();
    expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeVisible();
  });
});
