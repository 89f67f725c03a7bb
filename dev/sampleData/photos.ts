import { kebabCase } from 'es-toolkit';

import { buildPhotoIdentifier } from '../../test/fakeGbif/samplePhotos';
import type { FakeMedia } from '../../test/fakeGbif/types';

import { SUBJECTS } from './illustrations/subjects';

/** Each variant shows the same subject in different light and scenery. */
export const PHOTO_VARIANT_COUNT = 4;

export function buildPhotoFileName(canonicalName: string, variantIndex: number): string {
  return `${kebabCase(canonicalName)}-${variantIndex + 1}.svg`;
}

/** Returns undefined for a species without an illustration. */
export function createSamplePhoto(
  canonicalName: string,
  variantIndex: number,
): FakeMedia | undefined {
  const subject = SUBJECTS[canonicalName];
  if (!subject) return undefined;
  const credit =
    subject.type === 'emoji'
      ? { creator: 'Noto Emoji (Google)', license: 'Apache 2.0' }
      : {
          creator: 'Sample illustration',
          license: 'http://creativecommons.org/publicdomain/zero/1.0/',
        };
  return {
    type: 'StillImage',
    format: 'image/jpeg',
    identifier: buildPhotoIdentifier(buildPhotoFileName(canonicalName, variantIndex)),
    ...credit,
  };
}
