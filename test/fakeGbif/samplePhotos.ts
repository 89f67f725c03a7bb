const SAMPLE_PHOTO_BASE_URL = 'https://photos.example.org/';

/** Returns the media identifier of a file in a sample data directory's photos/. */
export function buildPhotoIdentifier(fileName: string): string {
  return `${SAMPLE_PHOTO_BASE_URL}${fileName}`;
}

export function getPhotoFileName(identifier: string): string {
  return identifier.slice(SAMPLE_PHOTO_BASE_URL.length);
}
