import { FUNCTIONS_REGION, html } from "@paytide/shared";
import { onRequest, type HttpsFunction } from "firebase-functions/https";

import type { BackendDependencies } from "../BackendDependencies";
import type { InviteLinks } from "./InviteLinks";

function renderInvitePage({ appUrl, storeListings }: InviteLinks): string {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Your Paytide invite</title>
        <style>
          body {
            max-width: 360px;
            margin: 20vh auto 0;
            padding: 0 24px;
            background: #0a1322;
            color: #c3cfe0;
            font:
              16px/1.4 system-ui,
              sans-serif;
            text-align: center;
          }
          h1 {
            color: #f2f6fc;
          }
          a {
            display: block;
            margin: 12px 0;
            padding: 14px;
            border-radius: 12px;
            background: #1b2b46;
            color: #f2f6fc;
            font-weight: 600;
            text-decoration: none;
          }
          .primary {
            margin: 24px 0 40px;
            background: #5cacff;
            color: #0a1322;
          }
        </style>
      </head>
      <body>
        <h1>Budget together</h1>
        <p>Your invite is waiting in the Paytide app.</p>
        <a class="primary" href="${appUrl}">Open Paytide</a>
        <p>New to Paytide? Install it, then create an account with the address that was invited.</p>
        ${storeListings.map(({ name, url }) => html`<a href="${url}">${name}</a>`)}
      </body>
    </html>`.markup;
}

/**
 * Serves the page behind the mailed link, because mail apps open web links but often not an app's
 * own scheme. The link holds no secret: an invite belongs to whoever verifies its address.
 */
export function createOpenInvite({
  getInviteLinks,
}: Pick<BackendDependencies, "getInviteLinks">): HttpsFunction {
  return onRequest({ region: FUNCTIONS_REGION }, (_request, response) => {
    response.send(renderInvitePage(getInviteLinks()));
  });
}
