import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { expect, it, onTestFinished } from "vitest";

import { listenOnLoopback } from "@test/listenOnLoopback";

import { createSmtpMailer } from "./createSmtpMailer";

const MESSAGE = { to: "sam@example.com", subject: "Hello", text: "Your code is 123456." };

async function startMailServer() {
  const deliveries: { recipients: string[]; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, onComplete) {
      onComplete(address === "unknown@example.com" ? new Error("No such mailbox") : null);
    },
    async onData(stream, { envelope }, onComplete) {
      deliveries.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      onComplete();
    },
  });
  const host = await listenOnLoopback(server.server);
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));

  const settings = { smtpUrl: `smtp://${host}`, fromAddress: "paytide@example.com" };
  return { deliveries, mailer: createSmtpMailer(() => settings) };
}

it("delivers a message over SMTP", async () => {
  const { mailer, deliveries } = await startMailServer();

  await mailer.sendMail(MESSAGE);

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

it("sets the Reply-To header", async () => {
  const { mailer, deliveries } = await startMailServer();

  await mailer.sendMail({ ...MESSAGE, replyTo: "alex@example.com" });

  expect(deliveries[0]?.source).toMatch(/^Reply-To: alex@example.com/m);
});

it.each([
  { to: "sam@example.com, other@example.com" },
  { to: "sam@example.com\r\nBcc: other@example.com" },
  { replyTo: "alex@example.com\r\nBcc: other@example.com" },
])("sends nothing when an address is %j", async (addresses) => {
  const { mailer, deliveries } = await startMailServer();

  await expect(mailer.sendMail({ ...MESSAGE, ...addresses })).rejects.toThrow("e-mail address");

  expect(deliveries).toEqual([]);
});

it("rejects when the server refuses the recipient", async () => {
  const { mailer } = await startMailServer();

  const delivery = mailer.sendMail({ ...MESSAGE, to: "unknown@example.com" });

  await expect(delivery).rejects.toThrow("No such mailbox");
});
