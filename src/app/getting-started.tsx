import type { ReactNode } from "react";

import { navigateBack } from "@/components/navigation/navigate-back";
import { GuideScreen } from "@/components/onboarding/GuideScreen";

export default function GettingStartedRoute(): ReactNode {
  return <GuideScreen onFinish={navigateBack} />;
}
