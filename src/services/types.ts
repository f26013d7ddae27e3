import type { ComponentType } from 'react';

import type { ClockSample } from '../domain/clock';
import type { ComputeSha256 } from '../domain/resultPayload';

/** Everything that the app needs from the device. An entry point builds it and passes it to `App`. */
export interface AppServices {
  platform: 'android' | 'ios';
  openDatabase: () => Promise<SqlDatabase>;
  clock: ClockService;
  crypto: CryptoService;
  camera: CameraService;
  haptics: HapticsService;
  display: DisplayService;
  systemSettings: SystemSettingsService;
  /** Writes a handled error to the device's own log. */
  logError: (error: unknown) => void;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(source: string, params: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface ClockService {
  readSample: () => ClockSample;
}

export interface CryptoService {
  computeSha256: ComputeSha256;
  createUuid: () => string;
  /** Returns 32 random bytes as hex. */
  createSecretKey: () => string;
}

export interface CameraPermission {
  status: 'undetermined' | 'granted' | 'denied';
  canAskAgain: boolean;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code. */
  onScan: (text: string) => void;
  onReady: () => void;
  onMountError: (error: Error) => void;
}

export interface CameraService {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent. The camera runs while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

export type HapticPattern = 'success' | 'info' | 'warning' | 'error' | 'tick';

export interface HapticsService {
  playPattern: (pattern: HapticPattern) => Promise<void>;
}

export interface DisplayService {
  maximizeBrightness: () => Promise<void>;
  restoreBrightness: () => Promise<void>;
  activateKeepAwake: () => Promise<void>;
  deactivateKeepAwake: () => Promise<void>;
}

export interface SystemSettingsService {
  openDateSettings: () => Promise<void>;
  openAppSettings: () => Promise<void>;
}
