export { MoreMenuScreen as default } from "@/features/more";
