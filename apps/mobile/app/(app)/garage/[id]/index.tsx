export { VehicleScreen as default } from "@/features/garage";
