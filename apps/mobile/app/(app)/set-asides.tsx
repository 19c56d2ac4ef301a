export { SetAsidesScreen as default } from "@/features/setAsides";
