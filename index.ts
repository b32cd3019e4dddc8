import { createDeviceServices } from "@/lib/adapters/device-services";
import { registerApp } from "@/register-app";

registerApp(createDeviceServices());
