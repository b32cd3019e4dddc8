import { screen } from "@testing-library/react-native";

import { createBackupBytes } from "@test/support/backups";
import { createBottleFixtures } from "@test/support/fixtures";
import { pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

it("check 8: refuses a corrupted backup and keeps the bottle count", async () => {
  const bytes = await createBackupBytes({ bottles: createBottleFixtures(10) });
  bytes[Math.floor(bytes.length / 2)] ^= 1;
  const { services, loadCatalog } = await renderApp({
    bottles: createBottleFixtures(12),
    initialUrl: "/backup",
  });
  services.filePicker.selectedFile = { name: "backup.zip", bytes };

  await pressButton(/^Restore from a backup/);

  expect(screen.getByText("This backup is damaged and was not used")).toBeVisible();
  expect(screen.getByText("Your 12 bottles are untouched.")).toBeVisible();
  expect((await loadCatalog()).bottles).toHaveLength(12);
});
