import { isRunningInExpoGo } from "expo";
import { registerDevMenuItems } from "expo-dev-client";
import { DevSettings } from "react-native";

import { createDeviceServices } from "@/lib/adapters/device-services";
import { registerApp } from "@/register-app";
import type { DevServices } from "@dev/controls/dev-control";
import { DEV_CONTROLS } from "@dev/controls/dev-controls";
import { FakeBilling } from "@dev/fakes/fake-billing";
import { FakeLabelReader } from "@dev/fakes/fake-label-reader";
import { FakeMonitor } from "@dev/fakes/fake-monitor";

function registerDevControls(services: DevServices): void {
  const menuItems = DEV_CONTROLS.map(({ menuLabel, needsReload, run }) => ({
    name: menuLabel,
    shouldCollapse: true,
    callback: async () => {
      await run(services);
      if (needsReload) DevSettings.reload();
    },
  }));

  if (isRunningInExpoGo()) {
    for (const { name, callback } of menuItems) DevSettings.addMenuItem(name, callback);
  } else {
    void registerDevMenuItems(menuItems);
  }
}

export function startOnPhone(): void {
  const services: DevServices = {
    ...createDeviceServices(),
    billing: new FakeBilling(),
    monitor: new FakeMonitor(),
  };
  // Expo Go does not contain the app's local native modules.
  if (isRunningInExpoGo()) services.labelReader = new FakeLabelReader();

  registerDevControls(services);
  registerApp(services);
}
