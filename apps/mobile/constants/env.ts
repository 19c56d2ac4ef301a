import { z } from "zod";

import { applicationId } from "./application.json";

const variablesSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_TERMS_URL: z.url(),
  EXPO_PUBLIC_PRIVACY_URL: z.url(),
  EXPO_PUBLIC_OIDC_CLIENT_ID: z.string().default(""),
  EXPO_PUBLIC_OIDC_ISSUER: z.url().default("https://accounts.google.com"),
  EXPO_PUBLIC_OIDC_PROVIDER_ID: z.string().min(1).default("google.com"),
  EXPO_PUBLIC_OIDC_NAME: z.string().min(1).default("Google"),
});

const environmentSchema = variablesSchema.transform((variables) => ({
  firebase: {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  legalUrls: {
    termsUrl: variables.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: variables.EXPO_PUBLIC_PRIVACY_URL,
  },
  openId: variables.EXPO_PUBLIC_OIDC_CLIENT_ID
    ? {
        clientId: variables.EXPO_PUBLIC_OIDC_CLIENT_ID,
        issuer: variables.EXPO_PUBLIC_OIDC_ISSUER,
        providerId: variables.EXPO_PUBLIC_OIDC_PROVIDER_ID,
        name: variables.EXPO_PUBLIC_OIDC_NAME,
        redirectScheme: applicationId,
      }
    : null,
}));

/** Returns the build's settings. Throws a `ZodError` that names each missing variable. */
export function readEnvironment(): z.infer<typeof environmentSchema> {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  return environmentSchema.parse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_OIDC_CLIENT_ID: process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
    EXPO_PUBLIC_OIDC_ISSUER: process.env.EXPO_PUBLIC_OIDC_ISSUER,
    EXPO_PUBLIC_OIDC_PROVIDER_ID: process.env.EXPO_PUBLIC_OIDC_PROVIDER_ID,
    EXPO_PUBLIC_OIDC_NAME: process.env.EXPO_PUBLIC_OIDC_NAME,
  });
}
