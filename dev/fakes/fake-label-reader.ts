// TODO: implement.
export class FakeLabelReader {
  isImplemented = false;
}
