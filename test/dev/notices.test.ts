import storedNotices from "@/lib/constants/open-source-notices.json";
import { collectNotices } from "@dev/scripts/notices/collect-notices";
import { parseLicenseFile } from "@dev/scripts/notices/license-file";

import { dependencies } from "../../package.json";

it("ships what `npm run notices` generates from the installed packages", () => {
  expect(storedNotices).toEqual(collectNotices());
});

it("credits every direct dependency under its published name", () => {
  const names = storedNotices.flatMap(({ components }) => components.map(({ name }) => name));
  const expectedNames = Object.entries(dependencies).map(
    ([name, version]) => /^npm:(.+)@/.exec(version)?.[1] ?? name,
  );

  expect(names).toEqual(expect.arrayContaining(expectedNames));
});

it("separates the copyright line from terms that mention copyright", () => {
  const content = "Copyright (c) 2020 Ada\r\n\r\nKeep the above\r\ncopyright notice.\r\n";

  expect(parseLicenseFile(content)).toEqual({
    copyright: "Copyright (c) 2020 Ada",
    text: "Keep the above copyright notice.",
  });
});
