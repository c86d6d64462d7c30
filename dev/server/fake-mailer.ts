import { ApiError, normalizeEmail } from "@detent/domain/api";
import { object, string } from "yup";

import type { Mail, Mailer } from "@/server/src/auth/mailer";
import type { Router } from "@/server/src/http/router";

import { latestMailEndpoint } from "../endpoints";

/** Keeps mail in memory instead of sending it. */
export class FakeMailer implements Mailer {
  private readonly latestMails = new Map<string, Mail>();

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  sendMail = (mail: Mail): Promise<void> => {
    this.latestMails.set(mail.to, mail);
    this.onMail?.(mail);
    return Promise.resolve();
  };

  addRoutes(router: Router): void {
    router.addPublicEndpoint(
      latestMailEndpoint,
      object({ email: string().defined() }),
      ({ body }) => {
        const mail = this.latestMails.get(normalizeEmail(body.email));
        if (!mail) throw new ApiError("not_found", `no mail was sent to ${body.email}`);
        return { subject: mail.subject };
      },
    );
  }
}
