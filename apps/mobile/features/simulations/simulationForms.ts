import { isoDateSchema, nameSchema, noteSchema } from "@paytide/shared";
import { z } from "zod";

import { positiveAmountTextSchema } from "@/components/forms/formSchemas";

export const nameFormSchema = z.object({ name: nameSchema });

export const notesFormSchema = nameFormSchema.extend({ notes: noteSchema });

export const purchaseFormSchema = nameFormSchema.extend({
  amount: positiveAmountTextSchema,
  date: isoDateSchema,
});
