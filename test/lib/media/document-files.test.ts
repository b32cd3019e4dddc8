import fc from "fast-check";

import { splitFileName } from "@/lib/format/file-names";
import { copyDocumentForViewing, storeDocument } from "@/lib/media/document-files";
import { documentSchema } from "@/lib/schemas/bottle-records";
import { createFakeStorageServices } from "@dev/fakes/fake-storage-services";

async function storeFile(fileName, { content = "text", title = "Invoice" } = {}) {
  const services = createFakeStorageServices();
  const source = { path: "cache/picked", extension: splitFileName(fileName).extension };
  await services.fileStore.writeBytes(source.path, new TextEncoder().encode(content));
  const document = await storeDocument(services, "media", source, { kind: "receipt", title });
  return { services, document };
}

it.each([
  ["Receipt.JPG", "text", "jpg"],
  ["order.final.docx", "text", "docx"],
  ["Invoice 12.03.2024", "%PDF-1.7", "pdf"],
  ["Order from whisky.de", "%PDF-1.7", "pdf"],
  ["notes", "text", "bin"],
])("stores %j with content %j under extension %s", async (fileName, content, expected) => {
  const { document } = await storeFile(fileName, { content });

  expect(document.fileUri).toBe(`${document.id}.${expected}`);
});

it("returns a record that a restore accepts, whatever the file name", async () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
  await fc.assert(
    fc.asyncProperty(textArbitrary, textArbitrary, async (baseName, extension) => {
      const { document } = await storeFile(`${baseName}.${extension}`);

      expect(documentSchema.parse(document)).toEqual(document);
    }),
  );
});

it.each([
  ["Fèis Ìle receipt", "feis-ile-receipt.pdf"],
  ["Lot 12/40 #3", "lot-12-40-3.pdf"],
  ["領収書", "document.pdf"],
])("names the viewing copy of %j %s", async (title, expectedName) => {
  const { services, document } = await storeFile("scan.pdf", { title });

  const path = await copyDocumentForViewing(services, "media", document);

  expect(path.split("/").at(-1)).toBe(expectedName);
});
