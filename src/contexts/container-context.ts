import { createContext } from "react";
import type { View } from "react-native";

import type { ColorRole } from "@/styles/colors";

/** The background of the nearest screen, card or sheet. A field's label masks its border with it. */
export const ContainerColorContext = createContext<ColorRole>("background");

/** Scrolls the nearest screen or sheet to a view. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);
