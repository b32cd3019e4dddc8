import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { BackupProvider } from "@/contexts/backup-context";
import { CatalogProvider } from "@/contexts/catalog-context";
import { PromptProvider } from "@/contexts/prompt-context";

import { ColorSchemeProvider } from "./ColorSchemeProvider";

/** The providers that do not need a loaded catalog. */
export function RootProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <CatalogProvider>
          <ColorSchemeProvider>
            <PromptProvider>
              <BackupProvider>{children}</BackupProvider>
            </PromptProvider>
          </ColorSchemeProvider>
        </CatalogProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
