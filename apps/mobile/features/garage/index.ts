export { GarageScreen } from "./GarageScreen";
export { ActiveLogbooksSection } from "./logbook/ActiveLogbooksSection";
export { LogbookSummaryScreen } from "./logbook/LogbookSummaryScreen";
export { EditVehicleScreen, NewVehicleScreen } from "./vehicles/VehicleFormScreens";
export { VehicleScreen } from "./VehicleScreen";
