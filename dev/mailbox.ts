import { MailDev } from 'maildev';

import { LOOPBACK_ADDRESS, PORTS } from './network.ts';
import { resolveProjectPath } from './paths.ts';

/** Starts an SMTP server that shows its mail in a web inbox, and returns its SMTP_URL. */
export async function startMailbox(): Promise<string> {
  const mailDev = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: 0,
    webIp: LOOPBACK_ADDRESS,
    web: PORTS.inbox,
    mailDirectory: resolveProjectPath('dev/.data/mail'),
    maxEmails: 200,
    silent: true,
  });
  const { smtp } = await mailDev.start();
  return `smtp://${LOOPBACK_ADDRESS}:${smtp.getAddress().port}`;
}
