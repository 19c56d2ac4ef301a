export { EditVehicleScreen as default } from "@/features/garage";
