import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { appLifecycle } from './appLifecycle';
import { createRecoveryFileStore } from './recoveryFileStore';
import type { Services } from './Services';
import { systemClock } from './systemClock';
import { systemCrypto } from './systemCrypto';
import { systemFiles } from './systemFiles';
import { createWriterLock } from './writerLock';

/** Creates the real implementation of every service except MIDI, with the workspace in databaseName. */
export function createDeviceServices(databaseName: string): Omit<Services, 'midi' | 'bluetooth'> {
  return {
    storage: createAsyncStorage(databaseName),
    recoveryFiles: createRecoveryFileStore(databaseName),
    writerLock: createWriterLock(databaseName),
    files: systemFiles,
    crypto: systemCrypto,
    clock: systemClock,
    lifecycle: appLifecycle,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
