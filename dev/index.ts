import "@expo/metro-runtime";

import { Platform } from "react-native";

import { startInBrowser } from "./browser/start-in-browser";
import { startOnPhone } from "./phone/start-on-phone";

if (Platform.OS === "web") void startInBrowser();
else startOnPhone();
