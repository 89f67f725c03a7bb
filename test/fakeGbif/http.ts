/** Thrown by an endpoint; the router converts it to a plain-text response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function createJsonResponse(body: unknown): Response {
  return new Response(JSON.stringify(body), { headers: { 'Content-Type': 'application/json' } });
}

export function createTextResponse(status: number, text: string, headers = {}): Response {
  return new Response(text, { status, headers: { 'Content-Type': 'text/plain', ...headers } });
}

export function requireEntity<Entity>(entity: Entity | undefined, url: URL): Entity {
  if (entity === undefined) throw new HttpError(404, `Entity not found for uri: ${url.pathname}`);
  return entity;
}

/** GBIF ignores an unknown parameter, which would hide a misspelled filter; the fake does not. */
export function rejectUnknownParameters(url: URL, knownNames: string[]): void {
  for (const name of url.searchParams.keys()) {
    if (!knownNames.includes(name)) {
      throw new HttpError(400, `Unknown parameter ${name} for ${url.pathname}`);
    }
  }
}

/** Omits empty values, which GBIF ignores. */
export function getValues(url: URL, name: string): string[] {
  return url.searchParams.getAll(name).filter((value) => value !== '');
}

export function getInteger(url: URL, name: string, defaultValue: number): number {
  const [value] = getValues(url, name);
  if (value === undefined) return defaultValue;
  if (!/^\d+$/.test(value)) {
    throw new HttpError(400, `${name} must be a non-negative integer, received ${value}`);
  }
  return Number(value);
}

const DEFAULT_PAGE_SIZE = 20;

export function selectPage<Item>(items: Item[], url: URL, maxLimit: number) {
  const offset = getInteger(url, 'offset', 0);
  const limit = Math.min(getInteger(url, 'limit', DEFAULT_PAGE_SIZE), maxLimit);
  return {
    offset,
    limit,
    endOfRecords: offset + limit >= items.length,
    results: items.slice(offset, offset + limit),
  };
}
