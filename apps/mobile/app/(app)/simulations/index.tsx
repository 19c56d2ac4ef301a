export { SimulationListScreen as default } from "@/features/simulations";
