import { useServices } from "@/contexts/services-context";
import type { AuthenticationRequest } from "@/lib/services/biometrics";

/** Returns a function that shows the system prompt, and calls `onSuccess` if the owner passes it. */
export function useOwnerAuthentication(
  request: AuthenticationRequest,
  onSuccess: () => unknown,
): () => Promise<void> {
  const { biometrics } = useServices();
  return async () => {
    if (await biometrics.authenticateOwner(request)) await onSuccess();
  };
}
