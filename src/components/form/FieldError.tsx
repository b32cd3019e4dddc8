import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="error">
      {message}
    </AppText>
  );
}
