import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import { requestMagicLinkContract } from '../../../domain/accounts/accountContracts';
import { defineCallable } from '../runtime/defineCallable';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../runtime/rateLimit';
import { createMagicLinkToken } from './magicLinkTokens';
import { renderPage } from './pages/renderPage';
import { texts } from './pages/texts';
import { mailFrom, publicFunctionsUrl, smtpUrl } from './parameters';

const EMAIL_LIMIT: RateLimit = { name: 'magicLinkByEmail', maxCount: 5, windowMs: 15 * 60_000 };

/** High, because a mobile carrier puts many phones behind one address. */
const IP_ADDRESS_LIMIT: RateLimit = { name: 'magicLinkByIpAddress', maxCount: 100, windowMs: 15 * 60_000 };

/** Nodemailer's defaults of up to 10 minutes outlast both the app's request and the function. */
const SMTP_TIMEOUTS_MS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 12_000 };

async function sendMagicLink(email: string, token: string): Promise<void> {
  const { subject, actionLabel, ...content } = texts.magicLinkEmail;
  const url = `${publicFunctionsUrl.value()}/openMagicLink?token=${token}`;
  await createTransport({ url: smtpUrl.value(), ...SMTP_TIMEOUTS_MS }).sendMail({
    from: mailFrom.value(),
    to: email,
    subject,
    text: [...content.paragraphs, url, content.footnote].join('\n\n'),
    html: renderPage({ ...content, action: { label: actionLabel, url } }),
  });
}

/** Never looks the account up, so neither the reply nor its duration reveals whether one exists. */
export const requestMagicLink = defineCallable({
  contract: requestMagicLinkContract,
  authorize: ({ rawRequest }) => consumeRateLimit(IP_ADDRESS_LIMIT, rawRequest.ip ?? 'unknown'),
  options: { secrets: [smtpUrl] },
  async handle({ email }) {
    await consumeRateLimit(EMAIL_LIMIT, email);
    await sendMagicLink(email, await createMagicLinkToken(email)).catch(async (error: unknown) => {
      logError('Failed to send a magic link', error);
      // Retries during an outage must not lock the address out. The IP address limit still bounds them.
      await refundRateLimit(EMAIL_LIMIT, email);
      throw new HttpsError('unavailable', 'The SMTP server did not accept the message');
    });
    return {};
  },
});
