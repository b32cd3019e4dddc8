import type { PropsWithChildren, ReactNode } from "react";

import { CenteredScrollView } from "@/components/CenteredScrollView";
import { EmptyStateView } from "@/components/EmptyStateView";
import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { useAnnouncement } from "@/hooks/use-announcement";

type LockNoticeProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Takes the place of the keypad. Its children are the next steps. */
export function LockNotice({ icon, title, message, children }: LockNoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <CenteredScrollView>
      <EmptyStateView
        illustration={<IconCircle icon={icon} size={84} />}
        title={title}
        message={message}
      >
        {children}
      </EmptyStateView>
    </CenteredScrollView>
  );
}
