import { isoDateSchema } from "@paytide/shared";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui";
import { useToday } from "@/store";

import { TransactionEditor, useEntryForm } from "./TransactionEditor";

export function AddTransactionScreen(): ReactElement {
  const today = useToday();
  const date = isoDateSchema.catch(today).parse(useLocalSearchParams().date);
  const form = useEntryForm({ date });
  return (
    <TransactionEditor
      title="Add transaction"
      form={form}
      actions={
        <IconButton
          icon="camera"
          label="Scan receipt"
          onPress={() => router.replace("/transaction/scan")}
        />
      }
    />
  );
}
