export { Logo, Wordmark } from "./Logo";
