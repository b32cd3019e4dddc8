import * as z from "zod";

import { lineField, requireField } from "./field-schemas";

type MoveForm = { location: string };

export function createMoveFormSchema(): z.ZodType<MoveForm, MoveForm> {
  return z.object({ location: requireField(lineField, "Enter or choose a location.") });
}
