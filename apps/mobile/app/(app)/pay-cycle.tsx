export { PayCycleScreen as default } from "@/features/payCycle";
