import { type Context, useContext } from "react";

/** Returns the value of `context`, and throws if its provider is missing. */
export function useRequiredContext<TValue>(context: Context<TValue | null>, name: string): TValue {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}
