export { EditSetAsideScreen } from "./EditSetAsideScreen";
export { NewSetAsideScreen } from "./NewSetAsideScreen";
export { SetAsideRow } from "./SetAsideRow";
export { SetAsidesScreen } from "./SetAsidesScreen";
export { SetAsideTiles } from "./SetAsideTiles";
export { SuggestedSetAsides } from "./SuggestedSetAsides";
export { TransferPrompts } from "./TransferPrompts";
