export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export abstract class MailSender {
  abstract sendMail(mail: Mail): Promise<void>;
}
