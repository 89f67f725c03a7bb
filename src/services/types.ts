import type { ComponentType } from 'react';

import type { MapViewProps } from './mapView';

import type { Coordinates } from '~/lib/coordinates';
import type { DeviceLocale } from '~/lib/settings';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocationFix extends Coordinates {
  accuracyMeters: number | null;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt for foreground location, where the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to false when location services are switched off for the whole device. */
  isEnabled(): Promise<boolean>;
  /** Has no timeout and can stay pending forever. */
  getFix(): Promise<LocationFix>;
}

export interface NetworkService {
  /** Reports the current status, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Permanent files. Paths use '/' and are relative to the app's private data directory. */
export interface FileStorage {
  /** Returns the names of the direct children, or [] when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  /** Creates missing parent directories. Not atomic: a failure can leave a partial file. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Atomically renames a file or directory. destinationPath must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns a URI that expo-image can load. */
  getUri(path: string): string;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** The origin without a version or a trailing slash, such as https://api.gbif.org. */
  gbifBaseUrl: string;
  requestHeaders: { api: Record<string, string>; image: Record<string, string> };
  location: LocationService;
  network: NetworkService;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  getDeviceLocale(): DeviceLocale;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the system's print dialog. Resolves also when the user cancels it. */
  printHtml(html: string): Promise<void>;
  clearImageCache(): Promise<void>;
  /** Null in a build without the platform's Google Maps key, where mounting the map crashes. */
  MapView: ComponentType<MapViewProps> | null;
}
