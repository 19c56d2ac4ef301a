export { GarageScreen } from "./GarageScreen";
export { LogbookSummaryScreen } from "./logbook/LogbookSummaryScreen";
export { EditVehicleScreen, NewVehicleScreen } from "./vehicles/VehicleFormScreens";
export { VehicleScreen } from "./VehicleScreen";
