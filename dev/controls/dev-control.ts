import type { Services } from "@/lib/services/services";
import type { FakeBilling } from "@dev/fakes/fake-billing";
import type { FakeMonitor } from "@dev/fakes/fake-monitor";

export type DevServices = Services & { billing: FakeBilling; monitor: FakeMonitor };

/** One entry of Expo's dev menu on a phone, and one URL parameter in a browser. */
export type DevControl = {
  menuLabel: string;
  /** As written in the URL, such as "sample=12". A browser runs the control before the app starts. */
  urlParameter: string;
  /** Whether a phone reloads afterwards, because the control changes storage behind the app. */
  needsReload: boolean;
  run: (services: DevServices) => void | Promise<void>;
};
