import type { PropsWithChildren, ReactNode } from "react";

import { useSetting } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { updateSettings } from "@/lib/domain/settings";

import { AgeGateScreen } from "./AgeGateScreen";
import { GuideScreen } from "./GuideScreen";

/** Renders `children` once the user has confirmed their age and left the guide. */
export function FirstRunGate({ children }: PropsWithChildren): ReactNode {
  const commitChange = useCommitChange();
  const isAgeConfirmed = useSetting("ageConfirmed");
  const isOnboardingDone = useSetting("onboardingDone");

  if (!isAgeConfirmed) {
    return <AgeGateScreen onConfirm={() => commitChange(updateSettings({ ageConfirmed: true }))} />;
  }
  if (!isOnboardingDone) {
    return <GuideScreen onFinish={() => commitChange(updateSettings({ onboardingDone: true }))} />;
  }
  return children;
}
