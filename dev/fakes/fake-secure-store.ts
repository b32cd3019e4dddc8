// TODO: implement.
export class FakeSecureStore {
  isImplemented = false;
}
