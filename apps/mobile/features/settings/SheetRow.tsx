import { useState, type ComponentProps, type ReactElement, type ReactNode } from "react";

import { ItemRow } from "@/components/ui";

interface SheetRowProps extends Omit<ComponentProps<typeof ItemRow>, "onPress" | "hasChevron"> {
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A row that opens a sheet. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ItemRow {...rowProps} hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
