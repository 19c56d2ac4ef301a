export { EditSetAsideScreen as default } from "@/features/setAsides";
