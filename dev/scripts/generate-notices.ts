import { writeFileSync } from "node:fs";

import { collectNotices } from "./notices/collect-notices";

const OUTPUT_PATH = "src/lib/constants/open-source-notices.json";

const notices = collectNotices();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} licenses to ${OUTPUT_PATH}`);
