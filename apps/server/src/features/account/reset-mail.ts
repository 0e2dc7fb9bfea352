import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '@field-team-tracker/core/time';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { App } from '../../http/routes';
import { issueResetLink } from './reset';

// Left alone, nodemailer waits up to ten minutes for a silent server, and shutdown would wait with it.
const TIMEOUTS = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 20 * SECOND };
const LONGEST_PAUSE = 500;

/** Most mail servers take mail only from the address that signs in. */
function defaultSender(smtpUrl: string, publicUrl: string) {
  const candidates = [
    decodeURIComponent(new URL(smtpUrl).username),
    `no-reply@${new URL(publicUrl).hostname}`,
  ];
  const address = candidates.find((candidate) => z.regexes.email.test(candidate)) ?? 'no-reply@localhost';
  return { name: 'Field Team Tracker', address };
}

const letter = ({ name, url }: { name: string; url: string }) => `Hello ${name.replace(/\s+/g, ' ')},

Open this link within an hour to choose a new password. It works once.

${url}

If you did not ask for this, ignore it. Your password stays as it is.
`;

/** Gives a function that returns at once and mails a link later, if the address has an account. */
export function resetMailer(app: App): (email: string) => void {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL } = app.config;
  if (!SMTP_URL) return () => {};
  const transport = createTransport({ url: SMTP_URL, ...TIMEOUTS });
  const unsent = new Set<Promise<unknown>>();
  app.addHook('preClose', async () => void (await Promise.all(unsent)));

  const send = async (address: string) => {
    const publicUrl = PUBLIC_URL ?? app.listeningOrigin;
    // Work done at a known moment would show in the time that this answer, or the next, takes.
    await sleep(randomInt(LONGEST_PAUSE));
    const link = await issueResetLink(app.db, address, publicUrl, Date.now() + HOUR);
    if (!link) return;
    await transport.sendMail({
      from: MAIL_FROM ?? defaultSender(SMTP_URL, publicUrl),
      to: { name: '', address },
      subject: 'Reset your Field Team Tracker password',
      text: letter(link),
    });
  };

  return (email) => {
    const sending = send(email)
      .catch((err) => app.log.error({ err }, 'A reset link could not be mailed'))
      .finally(() => unsent.delete(sending));
    unsent.add(sending);
  };
}
