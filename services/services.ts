import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { Catalog } from '@/shared/catalog/catalog';
import type { RandomGenerator } from '@/shared/random/shuffle';

import type { AdService } from './ads/ad-service';
import type { AudioCache } from './audio/audio-cache';
import type { AudioPlayer } from './audio/audio-player';
import type { IdentityProvider } from './auth/identity-provider';
import type { SecureStorage } from './auth/session-storage';
import type { Billing } from './billing/billing';
import type { DateTimePickerProps } from './date-time-picker/date-time-picker';
import type { Dictionary } from './dictionary/dictionary';
import type { FileExchange } from './files/file-exchange';
import type { Logger } from './logging/logger';
import type { MailComposer } from './mail/mail-composer';
import type { NetworkMonitor } from './network/network-monitor';
import type { ReminderScheduler } from './reminders/reminder-scheduler';
import type { SpeechSynthesizer } from './speech/speech-synthesizer';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { Sqlite } from './storage/sqlite';
import type { WidgetHost } from './widgets/widget-host';

export interface AppConfig {
  appVersion: string;
  supportEmail: string;
  apiUrl: string;
}

/** Every external dependency of the app. An entry point or a test creates them. */
export interface Services {
  config: AppConfig;
  catalog: Catalog;
  dictionary: Dictionary;
  /** Returns the device clock in milliseconds since the epoch. */
  getCurrentTime: () => number;
  random: RandomGenerator;
  createUuid: () => string;
  logger: Logger;
  sqlite: Sqlite;
  /** Holds caches that can be rebuilt, and the data of version 1.0 until it has been imported. */
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  /** Sends requests to `config.apiUrl`. */
  httpClient: AxiosInstance;
  identity: IdentityProvider;
  speech: SpeechSynthesizer;
  audio: AudioPlayer;
  audioCache: AudioCache;
  mail: MailComposer;
  files: FileExchange;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  reminders: ReminderScheduler;
  ads: AdService;
  billing: Billing;
  widgets: WidgetHost;
}
