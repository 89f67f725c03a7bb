import { getDataset, getOrganization, searchDatasets } from './datasetEndpoints';
import { createTextResponse, HttpError } from './http';
import { getImage } from './imageEndpoint';
import { getOccurrence, searchOccurrences } from './occurrenceEndpoints';
import type { IndexedOccurrence } from './occurrenceIndex';
import {
  getRedListCategory,
  getSpecies,
  listVernacularNames,
  handleSpeciesSearch,
  suggestSpecies,
} from './speciesEndpoints';
import { getDensityTile } from './tileEndpoint';
import type { FakeGbifData, Renderers } from './types';

export interface EndpointRequest {
  url: URL;
  headers: Headers;
  pathParameters: Partial<Record<string, string>>;
  data: FakeGbifData;
  index: IndexedOccurrence[];
  renderers: Renderers;
}

export type Endpoint = (request: EndpointRequest) => Response | Promise<Response>;

const ROUTES: [pathPattern: RegExp, endpoint: Endpoint][] = [
  [/^\/v1\/occurrence\/search$/, searchOccurrences],
  [/^\/v1\/occurrence\/(?<key>\d+)$/, getOccurrence],
  [/^\/v1\/species\/search$/, handleSpeciesSearch],
  [/^\/v1\/species\/suggest$/, suggestSpecies],
  [/^\/v1\/species\/(?<key>\d+)$/, getSpecies],
  [/^\/v1\/species\/(?<key>\d+)\/vernacularNames$/, listVernacularNames],
  [/^\/v1\/species\/(?<key>\d+)\/iucnRedListCategory$/, getRedListCategory],
  [/^\/v1\/dataset\/search$/, searchDatasets],
  [/^\/v1\/dataset\/(?<key>[^/]+)$/, getDataset],
  [/^\/v1\/organization\/(?<key>[^/]+)$/, getOrganization],
  [
    /^\/v1\/image\/cache\/(?<fitIn>fit-in\/)?(?:(?<width>\d*)x(?<height>\d*)\/)?occurrence\/(?<key>\d+)\/media\/(?<hash>\w+)$/,
    getImage,
  ],
  [
    /^\/v2\/map\/occurrence\/density\/(?<zoom>\d+)\/(?<x>\d+)\/(?<y>\d+)@(?<scale>[H1-4])x\.png$/,
    getDensityTile,
  ],
];

export async function routeRequest(
  request: Omit<EndpointRequest, 'pathParameters'>,
): Promise<Response> {
  const { pathname } = request.url;
  const route = ROUTES.find(([pathPattern]) => pathPattern.test(pathname));
  if (!route) return createTextResponse(404, `No endpoint for ${pathname}`);

  const [pathPattern, endpoint] = route;
  try {
    return await endpoint({ ...request, pathParameters: pathPattern.exec(pathname)?.groups ?? {} });
  } catch (error) {
    if (error instanceof HttpError) return createTextResponse(error.status, error.message);
    throw error;
  }
}
