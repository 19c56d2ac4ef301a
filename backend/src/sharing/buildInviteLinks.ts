import { FUNCTIONS_REGION } from "@paytide/shared";

import type { InviteLinks } from "./InviteLinks";

interface DeploymentIds {
  projectId: string;
  applicationId: string;
  appleAppId: number;
}

export function buildInviteLinks({
  projectId,
  applicationId,
  appleAppId,
}: DeploymentIds): InviteLinks {
  return {
    pageUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/openInvite`,
    appUrl: "paytide://invite",
    storeListings: [
      { name: "App Store", url: `https://apps.apple.com/app/id${appleAppId}` },
      {
        name: "Google Play",
        url: `https://play.google.com/store/apps/details?id=${applicationId}`,
      },
    ],
  };
}
