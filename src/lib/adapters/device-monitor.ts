import type { Monitor } from "@/lib/services/monitor";

// TODO: implement.
export function createDeviceMonitor(): Monitor {
  return {};
}
