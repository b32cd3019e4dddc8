import path from "node:path";

import { chooseFiles, getButton } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

const url = "/backup?sample=12";
const BACKUP_PATH = path.join(__dirname, "../../test/fixtures/format-1/backup.zip");
const DAMAGED_FILE = { name: "backup.zip", mimeType: "application/zip", buffer: Buffer.from("PK") };

function chooseBackup(page, file = BACKUP_PATH) {
  return chooseFiles(getButton(page, /^Restore from a backup/), file);
}

function startBackup(page) {
  return getButton(page, "Back up now").click();
}

async function shareBackup(page) {
  await startBackup(page);
  await getButton(page, "Share").click();
}

/** Makes every SHA-256 digest after the first `digestCount` hang, which halts a transfer. */
function stallHashing(page, digestCount) {
  return page.evaluate((remainingCount) => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    crypto.subtle.digest = (...args) => {
      remainingCount -= 1;
      return remainingCount >= 0 ? digest(...args) : new Promise(() => undefined);
    };
  }, digestCount);
}

testScreenState("backup", { url, mainAction: "Back up now" });

testScreenState("backup-running", {
  url: "/more?sample=5000",
  prepare: async (page) => {
    await getButton(page, /^Backup and restore/).click();
    await stallHashing(page, 8);
    await startBackup(page);
    await page.getByText(/\b(8\.[89]|9)\sMB of/).waitFor();
  },
  mainAction: "Cancel",
});

testScreenState("backup-ready", { url, prepare: startBackup, mainAction: "Share" });

testScreenState("backup-shared", { url, prepare: shareBackup, mainAction: "Yes, it arrived" });

testScreenState("backup-saved", {
  url,
  prepare: async (page) => {
    await shareBackup(page);
    await getButton(page, "Yes, it arrived").click();
    await page.getByText("Your backup is saved").waitFor();
  },
  mainAction: "Share",
});

testScreenState("backup-missing-photos", {
  url: `${url}&storage=missing-photos`,
  prepare: startBackup,
  mainAction: "Share",
});

testScreenState("backup-no-space", {
  url: `${url}&storage=full`,
  prepare: async (page) => {
    await startBackup(page);
    await page.getByText("Not enough space for the backup").waitFor();
  },
  mainAction: "Back up now",
});

testScreenState("restore-checking", {
  url,
  prepare: async (page) => {
    await stallHashing(page, 0);
    await chooseBackup(page);
  },
  mainAction: "Cancel",
});

testScreenState("restore-damaged", {
  url,
  prepare: (page) => chooseBackup(page, DAMAGED_FILE),
  mainAction: "Choose another file",
});

testScreenState("restore-confirmation", { url, prepare: chooseBackup, mainAction: "Replace" });

testScreenState("restore-done", {
  url,
  prepare: async (page) => {
    await chooseBackup(page);
    await getButton(page, "Replace").click();
  },
  mainAction: /^Undo the restore/,
});

testScreenState("recovery", { url: "/?sample=12&storage=damaged", mainAction: "Retry" });

testScreenState("recovery-refusal", {
  url: "/?sample=12&storage=damaged",
  prepare: (page) => chooseBackup(page, DAMAGED_FILE),
  mainAction: "Choose another file",
});

testScreenState("recovery-newer-format", { url: "/?sample=12&storage=newer", mainAction: "Retry" });
