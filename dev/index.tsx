import { registerRootComponent } from 'expo';
import { App } from '~/App';

import { DEFAULT_LOCATION } from '../test/fakeGbif/builders';

import { SampleDataMark } from './browser/SampleDataMark';
import { createBrowserServices } from './browser/createBrowserServices';
import { parsePreviewParameters } from './browser/previewParameters';
import { LIVE_GBIF_BASE_URL, PREVIEW_CONFIG_PATH, type PreviewConfig } from './previewConfig';

// start.ts sets the variable. A web export shares its origin with the fake GBIF.
const gbifBaseUrl = process.env.EXPO_PUBLIC_GBIF_BASE_URL ?? window.location.origin;
const isLive = gbifBaseUrl === LIVE_GBIF_BASE_URL;

async function fetchPreviewConfig(): Promise<PreviewConfig> {
  if (isLive) return { defaultLocation: DEFAULT_LOCATION, dataId: LIVE_GBIF_BASE_URL };
  const response = await fetch(`${gbifBaseUrl}${PREVIEW_CONFIG_PATH}`);
  return response.json();
}

async function renderPreview(): Promise<void> {
  const parameters = parsePreviewParameters(window.location.search);
  const services = await createBrowserServices(gbifBaseUrl, await fetchPreviewConfig(), parameters);
  registerRootComponent(() => (
    <>
      <App services={services} />
      {!isLive && <SampleDataMark />}
    </>
  ));
}

renderPreview().catch((error: Error) => {
  console.error(error);
  document.body.innerText = `The preview could not start. ${error.message}`;
});
