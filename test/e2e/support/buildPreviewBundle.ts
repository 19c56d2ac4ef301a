import { request, type FullConfig } from "@playwright/test";

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the preview's bundle once, so that no test spends its timeout on Metro's first build. */
export default async function buildPreviewBundle(config: FullConfig) {
  const client = await request.newContext({
    baseURL: config.projects[0].use.baseURL,
    timeout: BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get("/")).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  await client.get(bundlePath);
  await client.dispose();
}
