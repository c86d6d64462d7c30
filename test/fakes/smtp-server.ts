import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

/** The server refuses every recipient at this domain. */
export const REFUSED_DOMAIN = "refused.example.com";

export interface LocalSmtpServer {
  url: string;
  /** The latest raw message for each envelope recipient. */
  messagesByRecipient: Map<string, string>;
  close: () => Promise<void>;
}

export async function startSmtpServer(): Promise<LocalSmtpServer> {
  const messagesByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith(REFUSED_DOMAIN) ? new Error(`${address} is unknown`) : undefined),
    onData: (stream, { envelope }, callback) => {
      void text(stream).then((message) => {
        for (const { address } of envelope.rcptTo) messagesByRecipient.set(address, message);
        callback();
      });
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messagesByRecipient,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
