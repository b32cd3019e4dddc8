import { screen } from "@testing-library/react-native";

import { MAX_DOCUMENT_BYTES } from "@/lib/constants/limits";
import { renderBottleScreen } from "@test/support/bottle-screen";
import { createPhotoFixture } from "@test/support/fixtures";
import { enterText, pressButton, pressControl } from "@test/support/interactions";
import { advanceTime } from "@test/support/render-app";

const PRO_OPTIONS = { settings: { proUnlocked: true } };
const RECEIPT = { id: "receipt", fileUri: "receipt.pdf", kind: "receipt", title: "Invoice" };

async function loadBottle({ loadCatalog }) {
  return (await loadCatalog()).bottles[0];
}

describe("photos", () => {
  const photos = [
    createPhotoFixture({ id: "a", isPrimary: true }),
    createPhotoFixture({ id: "b" }),
  ];

  it("adds more photos after the purchase that a second one needs", async () => {
    const app = await renderBottleScreen({ photos: photos.slice(0, 1) });
    app.services.photoPicker.selectionCount = 2;

    await pressButton("Add photos");
    await pressButton(/^Unlock Pro/);
    await pressButton("Choose from library");

    expect((await loadBottle(app)).photos).toHaveLength(3);
  });

  it("keeps a photo that is stored while the bottle's form is open", async () => {
    const app = await renderBottleScreen();
    const { photoPicker } = app.services;
    const pickResult = await photoPicker.pickPhotos("library", 1);
    photoPicker.pickPhotos = () => new Promise((resolve) => setTimeout(resolve, 5000, pickResult));
    await pressButton("Add photos");
    await pressButton("Choose from library");
    await pressButton("Edit bottle");
    await advanceTime(5000);

    await pressButton("Save bottle");

    expect((await loadBottle(app)).photos).toHaveLength(1);
  });

  it("keeps a moved photo in view", async () => {
    const app = await renderBottleScreen({ photos });
    await pressButton("View photo");

    await pressButton("Move later");

    expect((await loadBottle(app)).photos.map(({ id }) => id)).toEqual(["b", "a"]);
    expect(screen.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible();
  });

  it("makes the viewed photo the primary", async () => {
    const app = await renderBottleScreen({ photos });
    await pressButton("Open photo 2");

    await pressButton("Make cover");

    expect((await loadBottle(app)).photos.map(({ isPrimary }) => isPrimary)).toEqual([false, true]);
  });

  it("returns to the bottle after its only photo is deleted", async () => {
    await renderBottleScreen({ photos: photos.slice(0, 1) });
    await pressButton("View photo");

    await pressButton("Delete photo");
    await pressButton("Delete");

    expect(screen.getByText(/^No photos yet/)).toBeVisible();
  });
});

describe("documents", () => {
  async function pickFile(name, bytes) {
    const app = await renderBottleScreen({}, PRO_OPTIONS);
    app.services.filePicker.selectedFile = { name, bytes };
    await pressButton("Add document");
    await pressButton("Choose a file");
    return app;
  }

  it("opens an added file with its content unchanged", async () => {
    const bytes = Uint8Array.of(1, 2, 3);
    const { documentViewer, fileStore } = (await pickFile("Cask 412.pdf", bytes)).services;
    await pressControl("radio", "Certificate");
    await pressButton("Save document");

    await pressButton("Cask 412, Certificate · PDF");

    expect(await fileStore.readBytes(documentViewer.openedPaths[0])).toEqual(bytes);
  });

  it("names the limit for an oversized file", async () => {
    await pickFile("scan.pdf", new Uint8Array(MAX_DOCUMENT_BYTES + 1));

    expect(screen.getByText(/A document can be up to 25\sMB/)).toBeVisible();
  });

  it("shows a photographed document in the app's own viewer", async () => {
    await renderBottleScreen({}, PRO_OPTIONS);
    await pressButton("Add document");
    await pressButton("Take a photo");
    await enterText("Title", "Till receipt");
    await pressButton("Save document");

    await pressButton("Till receipt, Receipt · Photo");

    expect(screen.getByRole("img", { name: "Till receipt" })).toBeVisible();
  });

  it("shares a photographed document under its title", async () => {
    const documents = [{ ...RECEIPT, fileUri: "receipt.jpg" }];
    const { services } = await renderBottleScreen({ documents });
    await pressButton(/^Invoice/);

    await pressButton("Share or save");
    await pressButton("Share");

    expect(services.fileExporter.sharedFiles[0].path).toMatch(/\/invoice\.jpg$/);
  });

  it("says when no app can open a file", async () => {
    const { services } = await renderBottleScreen({ documents: [RECEIPT] });
    services.documentViewer.hasViewerApp = false;

    await pressButton(/^Invoice/);

    expect(screen.getByText("No app on this phone opens this type of file.")).toBeVisible();
  });

  it("renames a restored document on the free tier", async () => {
    await renderBottleScreen({ documents: [RECEIPT] });

    await pressButton("Edit Invoice");
    await enterText("Title", "Auction invoice");
    await pressButton("Save document");

    expect(screen.getByText("Auction invoice")).toBeVisible();
  });

  it("deletes a document with its file", async () => {
    const app = await renderBottleScreen({ documents: [RECEIPT] });

    await pressButton("Edit Invoice");
    await pressButton("Delete document");
    await pressButton("Delete");

    expect((await loadBottle(app)).documents).toEqual([]);
    expect(app.services.fileStore.files.size).toBe(0);
  });
});
