import { defineSecret, defineString } from 'firebase-functions/params';

export const smtpUrl = defineSecret('SMTP_URL');

export const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of e-mails, as in "Cabot <bonjour@example.org>"',
});

export const contactEmail = defineString('CONTACT_EMAIL', {
  description: 'The support address shown on the account deletion page',
});

export const publicFunctionsUrl = defineString('PUBLIC_FUNCTIONS_URL', {
  description: 'The base URL of the HTTP functions, without a trailing slash',
});

export const appLinkBase = defineString('APP_LINK_BASE', {
  description: 'The prefix of links that open the app',
  default: 'cabot://',
});
