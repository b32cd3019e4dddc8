// TODO: implement.
export class FakeScreenPrivacy {
  isImplemented = false;
}
