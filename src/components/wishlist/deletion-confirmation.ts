import type { Confirmation } from "@/contexts/prompt-context";
import type { WishItem } from "@/lib/schemas/wish-item";

export function getDeletionConfirmation({ name }: WishItem): Confirmation {
  return {
    title: "Delete this wish?",
    message: `${name} will be taken off your wishlist.`,
    confirmLabel: "Delete",
    isDestructive: true,
  };
}
