import { setTimeout as waitForDelay } from 'node:timers/promises';

import type { Page, Request } from 'playwright-core';

/** Longer than the app's 400 ms debounce. */
const IDLE_INTERVAL_MS = 500;
const MAX_IDLE_CHECK_COUNT = 120;
/** Waits for a frame first, so that a page starved of CPU time does not pass as idle. */
const READ_MUTATION_COUNT = 'new Promise(requestAnimationFrame).then(() => window.mutationCount)';

/** Logs a page's errors and requests, and knows when it has finished loading and rendering. */
export function createPageMonitor(page: Page) {
  const errorMessages: string[] = [];
  const requestUrls: URL[] = [];
  const pendingRequests = new Set<Request>();

  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });
  page.on('request', (request) => {
    requestUrls.push(new URL(request.url()));
    if (request.isNavigationRequest()) pendingRequests.clear();
    pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function getActivityCount() {
    return (await page.evaluate<number>(READ_MUTATION_COUNT)) + requestUrls.length;
  }

  return {
    errorMessages,
    requestUrls,

    /** Leaves later requests that match `urlPattern` unanswered. They do not delay idleness. */
    async holdRequests(urlPattern: RegExp) {
      await page.route(urlPattern, (route) => pendingRequests.delete(route.request()));
    },

    /** Resolves after an interval with no request and no change to the DOM. */
    async waitUntilIdle() {
      for (let checkIndex = 0; checkIndex < MAX_IDLE_CHECK_COUNT; checkIndex += 1) {
        const previousCount = await getActivityCount();
        const wasLoading = pendingRequests.size > 0;
        await waitForDelay(wasLoading ? IDLE_INTERVAL_MS / 2 : IDLE_INTERVAL_MS);
        if (!wasLoading && (await getActivityCount()) === previousCount) return;
      }
      throw new Error(`The page is not idle; ${pendingRequests.size} requests are pending`);
    },
  };
}
