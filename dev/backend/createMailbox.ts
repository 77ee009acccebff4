import type {Mail, Mailer} from '../../backend/src/mail/Mailer';

/** A mailer that stores each mail instead of sending it. */
export interface Mailbox extends Mailer {
  /** Newest first. */
  mails: readonly Mail[];
}

export function createMailbox(onMail?: (mail: Mail) => void): Mailbox {
  const mails: Mail[] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.unshift(mail);
      onMail?.(mail);
    },
  };
}
