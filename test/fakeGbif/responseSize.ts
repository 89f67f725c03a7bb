const BYTES_PER_OCCURRENCE = 6_600;
const BYTES_PER_VERNACULAR_NAME = 140;
const BYTES_PER_IMAGE_PIXEL = 0.2;

const IMAGE_SIZE_PATTERN = /^\/v1\/image\/cache\/(?:fit-in\/)?(\d+)x(\d+)\//;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function getPageSize(text: string, bytesPerResult: number) {
  const { results, ...envelope }: { results: unknown[] } = JSON.parse(text);
  const byteCount = countBytes(JSON.stringify(envelope)) + results.length * bytesPerResult;
  return { byteCount, resultCount: results.length };
}

/**
 * Returns the size that GBIF's response would have. The fake's records, names and images are
 * smaller than real ones, so they count at fixed sizes. Every other body counts as it is.
 */
export async function getModelledSize(url: URL, response: Response) {
  const text = await response.text();
  const [, width, height] = IMAGE_SIZE_PATTERN.exec(url.pathname) ?? [];

  if (response.ok && url.pathname === '/v1/occurrence/search') {
    const { byteCount, resultCount } = getPageSize(text, BYTES_PER_OCCURRENCE);
    return { byteCount, occurrenceCount: resultCount };
  }
  if (response.ok && url.pathname.endsWith('/vernacularNames')) {
    const { byteCount } = getPageSize(text, BYTES_PER_VERNACULAR_NAME);
    return { byteCount, occurrenceCount: 0 };
  }
  if (response.ok && width && height) {
    const pixelCount = Number(width) * Number(height);
    return { byteCount: Math.round(pixelCount * BYTES_PER_IMAGE_PIXEL), occurrenceCount: 0 };
  }
  return { byteCount: countBytes(text), occurrenceCount: 0 };
}
