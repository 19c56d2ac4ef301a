import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { expect, it, onTestFinished } from "vitest";

import { createSmtpMailer } from "./createSmtpMailer";

async function startMailServer() {
  const deliveries: { recipients: string[]; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, onComplete) {
      deliveries.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      onComplete();
    },
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));

  const { port } = server.server.address() as AddressInfo;
  const settings = { smtpUrl: `smtp://127.0.0.1:${port}`, fromAddress: "paytide@example.com" };
  return { deliveries, mailer: createSmtpMailer(() => settings) };
}

it("delivers a message over SMTP", async () => {
  const { mailer, deliveries } = await startMailServer();

  await mailer.sendMail({ to: "sam@example.com", subject: "Hello", text: "Your code is 123456." });

  expect(deliveries).toEqual([
    { recipients: ["sam@example.com"], source: expect.stringContaining("Your code is 123456.") },
  ]);
});

it("does not let a line break in the subject start a header", async () => {
  const { mailer, deliveries } = await startMailServer();

  await mailer.sendMail({
    to: "sam@example.com",
    subject: "Hi\r\nBcc: other@example.com",
    text: "Hello",
  });

  expect(deliveries).toEqual([
    { recipients: ["sam@example.com"], source: expect.not.stringMatching(/^Bcc:/m) },
  ]);
});
