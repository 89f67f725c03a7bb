import type { AppDriver, LaunchState } from '../appDriver';

/** A screen, sheet or state of the app, and the steps to reach it on any sample data. */
export interface Scene extends LaunchState {
  name: string;
  /** Ends by waiting for something that only this scene shows. */
  show(app: AppDriver): Promise<unknown>;
}

/** In the Atlantic, where no sample data has records. */
export const EMPTY_LOCATION = { latitude: 0, longitude: -30 };

export const API_URL_PATTERN = /\/v1\//;
