import type { JSHandle, Page } from "@playwright/test";

import type { PushPermission } from "@/services/push/PushService";
import type { FakePushService } from "@dev/fakes/FakePushService";

function getPushService(page: Page): Promise<JSHandle<FakePushService>> {
  return page.evaluateHandle<FakePushService>("fakePushService");
}

export async function getNextNotification(page: Page) {
  return (await getPushService(page)).evaluate((push) => push.listPending()[0] ?? {});
}

export async function tapNextNotification(page: Page) {
  await (
    await getPushService(page)
  ).evaluate((push) => push.tapNotification(push.listPending()[0]));
}

/** Changes the permission as the system settings would, and returns to the app. */
export async function setPushPermission(page: Page, permission: PushPermission) {
  const pushService = await getPushService(page);
  await pushService.evaluate((push, newPermission) => {
    push.permission = newPermission;
    document.dispatchEvent(new Event("visibilitychange"));
  }, permission);
}
