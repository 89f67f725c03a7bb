import { version } from '../../package.json';

import type { Services } from './types';

/** The headers are the same for every installation, so they identify the app and not the user. */
export function createRequestHeaders(contactUrl: string | undefined): Services['requestHeaders'] {
  const product = `Nearwild/${version}`;
  const userAgent = contactUrl ? `${product} (${contactUrl})` : product;
  return {
    // expo/fetch ignores the `cache` option, so only this header reaches the platform's HTTP cache.
    api: { 'User-Agent': userAgent, 'Cache-Control': 'no-cache, no-store' },
    image: { 'User-Agent': userAgent },
  };
}
