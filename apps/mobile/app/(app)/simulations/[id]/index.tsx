export { SimulationScreen as default } from "@/features/simulations";
