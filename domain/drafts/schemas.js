import { z } from "zod";
import { idField } from "../fields";

/** The unvalidated values of an unfinished form. `id` is the form's draft key. */
export const draftSchema = z.object({ id: idField, values: z.record(z.string(), z.json()) });
