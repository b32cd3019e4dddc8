import type { DevControl } from "./dev-control";

export const REPORT_CONTROLS: readonly DevControl[] = [
  {
    menuLabel: "PDF printer: never responds",
    urlParameter: "printer=unresponsive",
    needsReload: false,
    run: ({ pdfPrinter }) => {
      pdfPrinter.printToFile = () => new Promise(() => undefined);
    },
  },
];
