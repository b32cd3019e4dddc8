// TODO: implement.
export class FakeBiometrics {
  isImplemented = false;
}
