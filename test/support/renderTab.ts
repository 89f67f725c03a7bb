import { createTestServices, renderApp } from './renderApp';
import { createSmallArea } from './smallArea';
import { openTab } from './userActions';

/** Like createTestServices, with createSmallArea() as the default data. */
export function createSmallAreaServices(overrides = {}) {
  return createTestServices({ data: createSmallArea(), ...overrides });
}

export async function renderTab(
  tab: Parameters<typeof openTab>[0],
  services = createSmallAreaServices(),
) {
  await renderApp(services);
  await openTab(tab);
  return services;
}
