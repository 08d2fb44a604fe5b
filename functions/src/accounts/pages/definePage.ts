import { type HttpsFunction, onRequest, type Request } from 'firebase-functions/https';

import { cityConfig } from '../../../../domain/cityConfig';
import { type PageContent, renderPage } from './renderPage';

const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

export function definePage(
  getContent: (request: Request) => PageContent & { status?: number },
): HttpsFunction {
  return onRequest({ region: cityConfig.functionsRegion }, (request, response) => {
    const { status = 200, ...content } = getContent(request);
    response.status(status).set(HEADERS).type('html').send(renderPage(content));
  });
}
