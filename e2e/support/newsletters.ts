import { createTransport } from 'nodemailer';

import type { Account } from './accounts';
import { INBOUND_SMTP_PORT } from './environment';

export const SENDER_ADDRESS = 'letters@sundaymargin.example';
export const NEWSLETTER_SENTENCE = 'I walked until the pavement ran out.';

/** Delivers a newsletter with a table layout to the server's SMTP receiver. */
export async function sendNewsletter(account: Account, subject: string, address = SENDER_ADDRESS) {
    await createTransport({ host: '127.0.0.1', port: INBOUND_SMTP_PORT }).sendMail({
        from: { name: 'The Sunday Margin', address },
        to: account.user.inboxAddress,
        subject,
        html: `<table><tr><td>Good morning. ${NEWSLETTER_SENTENCE}</td></tr></table>`,
    });
}
