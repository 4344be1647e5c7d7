import { MailDev } from 'maildev';

import { waitUntil } from './wait-until.ts';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const mailDev = new MailDev({ smtp: 0, ip: '127.0.0.1', disableWeb: true, silent: true });
  const { smtp } = await mailDev.start();
  const { port } = smtp.getAddress();
  const unreadMails = [];
  smtp.on('new', (mail) => unreadMails.push(mail));

  /** Waits for the oldest unread mail to `address` and marks it read. */
  async function readMail(address: string) {
    const mail = await waitUntil(`a mail to ${address} arrives`, () =>
      unreadMails.find(({ to }) => to[0].address === address),
    );
    unreadMails.splice(unreadMails.indexOf(mail), 1);
    return mail;
  }

  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    unreadMails,
    readMail,
    readCode: async (address: string): Promise<string> =>
      (await readMail(address)).text.match(/\b\d{6}\b/)[0],
    stop: () => mailDev.stop(),
  };
}
