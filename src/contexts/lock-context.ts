import { createContext } from "react";

/** True for the components beneath the lock screen, which must neither speak nor handle Back. */
export const IsLockedContext = createContext(false);
