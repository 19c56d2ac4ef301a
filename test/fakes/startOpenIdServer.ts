import { createHash, randomUUID } from "node:crypto";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { listenOnLoopback } from "../listenOnLoopback";

/** Starts an OpenID provider on loopback that enforces PKCE and single-use codes. */
export async function startOpenIdServer() {
  const authorizationsByCode = new Map<string, URLSearchParams>();

  function isValidGrant(grant: URLSearchParams) {
    const code = grant.get("code") ?? "";
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    const challenge = createHash("sha256")
      .update(grant.get("code_verifier") ?? "")
      .digest("base64url");
    return (
      grant.get("grant_type") === "authorization_code" &&
      authorization?.get("code_challenge") === challenge &&
      ["client_id", "redirect_uri"].every((name) => grant.get(name) === authorization.get(name))
    );
  }

  const server = createServer(async (request, response) => {
    const sendJson = (status: number, body: object) =>
      response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));

    if (request.url === "/.well-known/openid-configuration") {
      sendJson(200, {
        issuer,
        authorization_endpoint: `${issuer}/authorize`,
        token_endpoint: `${issuer}/token`,
      });
    } else if (request.url === "/token" && isValidGrant(new URLSearchParams(await text(request)))) {
      sendJson(200, { access_token: "access-token", token_type: "Bearer", id_token: "id-token" });
    } else {
      sendJson(400, { error: "invalid_grant" });
    }
  });
  const issuer: string = `http://${await listenOnLoopback(server)}`;

  return {
    issuer,
    /** Approves an authorization request, and returns the parameters of its redirect. */
    approveRequest(authorizationUrl: string) {
      const { searchParams } = new URL(authorizationUrl);
      const code = randomUUID();
      authorizationsByCode.set(code, searchParams);
      return { code, state: searchParams.get("state") ?? "" };
    },
    stopServer: () => new Promise((resolve) => server.close(resolve)),
  };
}
