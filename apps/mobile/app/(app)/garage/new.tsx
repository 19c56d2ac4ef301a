export { NewVehicleScreen as default } from "@/features/garage";
