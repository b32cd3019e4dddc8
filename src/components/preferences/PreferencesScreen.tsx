import type { ReactNode } from "react";

import { ListSection } from "@/components/ListSection";
import { StackScreen } from "@/components/navigation/StackScreen";

import { ChoicePreference } from "./ChoicePreference";
import { DefaultsSection } from "./DefaultsSection";

export function PreferencesScreen(): ReactNode {
  return (
    <StackScreen title="Preferences">
      <ListSection title="Appearance">
        <ChoicePreference
          settingKey="theme"
          label="Theme"
          choices={[
            { value: "system", label: "System" },
            { value: "light", label: "Light" },
            { value: "dark", label: "Dark" },
          ]}
        />
      </ListSection>
      <ListSection title="Units" footnote="Switching units never changes your records.">
        <ChoicePreference
          settingKey="volumeUnit"
          label="Volume"
          choices={[
            { value: "ml", label: "ml" },
            { value: "oz", label: "US fl oz" },
          ]}
        />
        <ChoicePreference
          settingKey="strengthUnit"
          label="Strength"
          choices={[
            { value: "abv", label: "% ABV" },
            { value: "proof", label: "US proof" },
          ]}
        />
      </ListSection>
      <DefaultsSection />
    </StackScreen>
  );
}
