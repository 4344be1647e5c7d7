import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { createTransport } from 'nodemailer';

import { LOOPBACK_ADDRESS } from './network.ts';

const SEND_SMS_PATH = '/cgi-bin/sendsms';

/** Starts a stand-in for Kannel that mails each text to `smtpUrl`, and returns its SMS_GATEWAY_URL. */
export async function startSmsGateway(smtpUrl: string): Promise<string> {
  const transport = createTransport(smtpUrl);
  const server = express()
    .get(SEND_SMS_PATH, async ({ query }, response) => {
      await transport.sendMail({
        from: 'SMS gateway <gateway@sms.test>',
        to: `${query.to}@sms.test`,
        subject: `SMS to ${query.to}`,
        text: String(query.text),
      });
      response.status(202).send('0: Accepted for delivery');
    })
    .listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  return `http://${LOOPBACK_ADDRESS}:${port}${SEND_SMS_PATH}`;
}
