import { type ReactNode, useState } from "react";

import { PickerBox } from "@/components/form/PickerBox";
import { MenuSheet } from "@/components/overlay/MenuSheet";
import { BOTTLE_CATEGORIES } from "@/lib/constants/bottle-options";
import { capitalizeText } from "@/lib/format/text";

type CategoryPickerProps = { label: string; value: string; onChange: (category: string) => void };

export function CategoryPicker({ label, value, onChange }: CategoryPickerProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = BOTTLE_CATEGORIES.map((category) => ({
    title: capitalizeText(category),
    isChecked: category === value,
    onPress: () => onChange(category),
  }));
  return (
    <>
      <PickerBox
        label={label}
        valueText={capitalizeText(value)}
        icon="menu-down"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <MenuSheet title={label} items={items} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
