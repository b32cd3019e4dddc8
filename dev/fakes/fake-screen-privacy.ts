import type { ScreenPrivacy } from "@/lib/services/screen-privacy";

export class FakeScreenPrivacy implements ScreenPrivacy {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
