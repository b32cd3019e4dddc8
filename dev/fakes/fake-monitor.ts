// TODO: implement.
export class FakeMonitor {
  isImplemented = false;
}
