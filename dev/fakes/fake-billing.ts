// TODO: implement.
export class FakeBilling {
  isImplemented = false;
}
