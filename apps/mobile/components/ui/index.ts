export { AppText } from "./AppText";
export { Badge, type BadgeProps } from "./Badge";
export { Button, type ButtonAction } from "./Button";
export { Card } from "./Card";
export { getCategoryIcon } from "./categoryIcons";
export { Chip, ChipGroup, ChipLayout, ChipScroller, type SelectOption } from "./ChipGroup";
export type { ChoiceRequest } from "./ChoiceDialog";
export { ConfirmationProvider, useChoiceDialog, useConfirmation } from "./ConfirmationProvider";
export { DeletedRecordScreen } from "./DeletedRecordScreen";
export { EmptyState } from "./EmptyState";
export { GroupedList, type ListGroup } from "./GroupedList";
export { Icon, IconCircle, type IconName } from "./Icon";
export { IconButton } from "./IconButton";
export { ItemRow } from "./ItemRow";
export { Column, Divider, Row, SpacedRow } from "./layout";
export {
  CurrencySymbolContext,
  MoneyText,
  useFormatAmount,
  type AmountFormatter,
} from "./MoneyText";
export { Notice } from "./Notice";
export { OfflineNotice } from "./OfflineNotice";
export { PROGRESS_BAR_HEIGHT, ProgressBar } from "./ProgressBar";
export { RowGroup } from "./RowGroup";
export { Screen, type ScreenProps } from "./Screen";
export { navigateBack } from "./ScreenHeader";
export { Section, SectionTitle } from "./Section";
export { IsInSheetContext, Sheet, type SheetProps } from "./Sheet";
export { StatCard, StatRow } from "./StatCard";
export { AmountChangeRow, SummaryRow } from "./SummaryRow";
export { TextButton } from "./TextButton";
export { Touchable } from "./Touchable";
export { useCloseRequest } from "./useCloseRequest";
export { usePagedItems } from "./usePagedItems";
