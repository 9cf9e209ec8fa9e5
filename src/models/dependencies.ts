import type { ComponentType } from "react";

import type { LocationProvider, StoreFinder, StoreMapProps } from "./geo";
import type { ProductLookup } from "./product";
import type { Scanner } from "./scanner";
import type { ColorScheme } from "./settings";
import type { SourceDefinition } from "./source";

export interface FeedRequestOptions {
  /** Requests the source's searchUrl instead of its feedUrl. */
  query?: string;
  signal?: AbortSignal;
}

export interface FeedClient {
  /** Resolves to the response body, or rejects with FetchError. */
  fetchFeed(source: SourceDefinition, options?: FeedRequestOptions): Promise<string>;
}

export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type ConnectionType = "offline" | "cellular" | "unmetered";

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
}

export interface ImageStorage {
  /** Downloads `url` into the cache and resolves to whether it succeeded. */
  prefetchImage(url: string): Promise<boolean>;
  getCacheSizeBytes(): number;
  clearCache(): Promise<void>;
  /** Copies the image to permanent storage, from the cache when possible. */
  saveImage(url: string, fileName: string): Promise<void>;
  getSavedImageUri(fileName: string): string;
  deleteSavedImage(fileName: string): void;
}

export interface SystemActions {
  shareText(message: string): Promise<void>;
  /** Opens a page in the in-app system browser. */
  openBrowser(url: string): Promise<void>;
  /** Passes a URL to the app that handles it. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  playHaptic(): void;
  /** Sets the appearance of the keyboard and other system surfaces. */
  setColorScheme(colorScheme: ColorScheme): void;
}

export interface WebPageProps {
  url: string;
  /** Whether Android's back button navigates the page's history. */
  isFocused: boolean;
  /** Reports loading progress from 0 to 1. */
  onProgress: (progress: number) => void;
  onError: () => void;
}

/** Everything outside the app's own logic. Each entry point builds one. */
export interface AppDependencies {
  sources: SourceDefinition[];
  feedClient: FeedClient;
  productLookup: ProductLookup;
  storeFinder: StoreFinder;
  openConnection(): Promise<SqlConnection>;
  settingsStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  imageStorage: ImageStorage;
  systemActions: SystemActions;
  locale: DeviceLocale;
  systemColorScheme: ColorScheme;
  locationProvider: LocationProvider;
  scanner: Scanner;
  WebPage: ComponentType<WebPageProps>;
  /** Without it, Nearby plots the stores by bearing and distance. */
  StoreMap?: ComponentType<StoreMapProps>;
}
