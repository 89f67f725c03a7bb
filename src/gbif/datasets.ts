import { z } from 'zod';

import { fetchJson, type GbifClient, type RequestOptions } from './client';
import { createDescriptionExcerpt } from './descriptionExcerpt';
import { optionalTextSchema, textSchema } from './responseSchemas';

import type { Dataset } from '~/lib/dataset';

const datasetResponseSchema = z.object({
  key: textSchema,
  title: textSchema,
  description: optionalTextSchema,
  license: optionalTextSchema,
  doi: optionalTextSchema,
  publishingOrganizationKey: optionalTextSchema,
});

const organizationResponseSchema = z.object({ title: textSchema });

export async function fetchDataset(
  client: GbifClient,
  datasetKey: string,
  options: RequestOptions,
): Promise<Dataset> {
  const { description, ...dataset } = await fetchJson(
    client,
    { queueName: 'lookup', path: `/v1/dataset/${encodeURIComponent(datasetKey)}` },
    datasetResponseSchema,
    options,
  );
  return { ...dataset, description: description && createDescriptionExcerpt(description) };
}

export async function fetchOrganizationTitle(
  client: GbifClient,
  organizationKey: string,
  options: RequestOptions,
): Promise<string> {
  const { title } = await fetchJson(
    client,
    { queueName: 'lookup', path: `/v1/organization/${encodeURIComponent(organizationKey)}` },
    organizationResponseSchema,
    options,
  );
  return title;
}
