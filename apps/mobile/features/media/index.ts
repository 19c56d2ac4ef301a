export { MediaSync } from "./MediaSync";
export { useMediaUrl } from "./useMediaUrl";
