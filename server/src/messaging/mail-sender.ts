export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Inline images, which `html` refers to by `cid:` URL. */
  attachments: { cid: string; path: string }[];
}

export abstract class MailSender {
  abstract sendMail(mail: Mail): Promise<void>;
}
