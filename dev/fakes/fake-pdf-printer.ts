// TODO: implement.
export class FakePdfPrinter {
  isImplemented = false;
}
