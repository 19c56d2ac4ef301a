export { ContactSheet } from "./ContactSheet";
export { CreateAccountScreen } from "./CreateAccountScreen";
export { PasswordResetSheet } from "./PasswordResetSheet";
export { ReauthenticationSheet } from "./ReauthenticationSheet";
export { RequestFailureNotice } from "./RequestFailureNotice";
export { SignInScreen } from "./SignInScreen";
export { VerifyEmailSheet } from "./VerifyEmailSheet";
