import type { ReactNode } from "react";

import { DeleteRecordButton } from "@/components/form/DeleteRecordButton";
import { FormScreen } from "@/components/form/FormScreen";
import { MoneyFields } from "@/components/form/MoneyFields";
import { TextInputField } from "@/components/form/TextInputField";
import { usePrompts } from "@/contexts/prompt-context";
import { useSetting } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFormatters } from "@/hooks/use-formatters";
import { addWishItem, deleteWishItem, editWishItem } from "@/lib/domain/wishlist";
import { createWishItemFormSchema, getWishItemFormValues } from "@/lib/fields/wish-item-form";
import type { WishItem } from "@/lib/schemas/wish-item";

import { getDeletionConfirmation } from "./deletion-confirmation";
import { DistilleryField } from "./DistilleryField";
import { LastSeenFields } from "./LastSeenFields";

type WishItemEditorScreenProps = {
  /** The item to edit. Without it the screen adds one, starting from `initialName`. */
  item?: WishItem;
  initialName?: string;
};

export function WishItemEditorScreen({
  item,
  initialName = "",
}: WishItemEditorScreenProps): ReactNode {
  const commitChange = useCommitChange();
  const currency = useSetting("defaultCurrency");
  const { showToast } = usePrompts();

  const form = useEditorForm({
    initialValues: getWishItemFormValues(item ?? { name: initialName, currency }, useFormatters()),
    createSchema: createWishItemFormSchema,
    onSave: async (input) => {
      const catalog = await commitChange(item ? editWishItem(item.id, input) : addWishItem(input));
      if (catalog && !item) showToast({ message: `${input.name} is on your wishlist` });
      return catalog;
    },
  });

  return (
    <FormScreen
      form={form}
      title={item ? "Edit wish" : "Add to wishlist"}
      submitLabel="Save wish"
      actions={
        item && (
          <DeleteRecordButton
            form={form}
            variant="icon"
            label="Delete wish"
            confirmation={getDeletionConfirmation(item)}
            change={deleteWishItem(item.id)}
          />
        )
      }
    >
      <TextInputField form={form} name="name" label="Name" autoFocus={!item} />
      <DistilleryField form={form} />
      <MoneyFields
        form={form}
        amountName="targetPrice"
        currencyName="currency"
        label="Target price"
      />
      <LastSeenFields form={form} storedDate={item?.lastSeenAt} />
      <TextInputField form={form} name="note" label="Note" kind="paragraph" />
    </FormScreen>
  );
}
