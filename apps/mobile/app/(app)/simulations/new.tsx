export { ChangeEditorScreen as default } from "@/features/simulations";
