export { NewSetAsideScreen as default } from "@/features/setAsides";
