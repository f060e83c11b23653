import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

import {
  type ArchiveFiles,
  createOversizeBackupError,
  MAX_BACKUP_BYTES,
  readArchive,
  writeArchive,
} from '../entities/backup/archive';
import { createManifest, parseManifest } from '../entities/backup/manifest';
import { buildFileName } from '../entities/export/fileName';
import { type ProgressListener, reportProgress } from '../entities/progress';
import { type Settings, settingsSchema } from '../entities/settings';
import { getLocalDate, type Instant } from '../entities/time';
import { createUserError, isUserError } from '../entities/userError';
import type { VerifiedTables } from '../repositories/backupRepository';
import type { Dependencies } from './dependencies';

export type VerifiedBackup = { exportedAt: Instant; settings: Settings; tables: VerifiedTables };

export type BackupService = {
  shareBackup: (onProgress: ProgressListener) => Promise<void>;
  /** Checks the whole file and writes nothing. Resolves to null if the user cancels. */
  pickBackup: (onProgress: ProgressListener) => Promise<VerifiedBackup | null>;
  /** Replaces all tables in one transaction, then the settings. It rejects only if nothing was changed. */
  restoreBackup: (backup: VerifiedBackup) => Promise<{ areSettingsRestored: boolean }>;
};

export const createBackupService = ({
  backupRepository,
  clock,
  filePicker,
  fileSharer,
  settingsService,
  writeQueue,
}: Dependencies<
  'backupRepository' | 'clock' | 'filePicker' | 'fileSharer' | 'settingsService' | 'writeQueue'
>): BackupService => {
  const collectFiles = async (exportedAt: Instant, onProgress: ProgressListener): Promise<ArchiveFiles> => {
    const files: ArchiveFiles = new Map();
    let totalBytes = 0;
    const addFile = (name: string, json: string): void => {
      const bytes = utf8fromStringLoose(json);
      totalBytes += bytes.length;
      if (totalBytes > MAX_BACKUP_BYTES) {
        throw createUserError(
          'Your records exceed the 100 MB that a backup can restore. Export an old course, delete it, and try again.',
        );
      }
      files.set(`${name}.json`, bytes);
    };

    addFile('manifest', JSON.stringify(createManifest(exportedAt)));
    addFile('settings', JSON.stringify(settingsService.getSettings()));
    for (const [index, tableName] of backupRepository.tableNames.entries()) {
      await reportProgress(onProgress, index / backupRepository.tableNames.length / 2);
      addFile(tableName, await backupRepository.serializeTable(tableName));
    }
    return files;
  };

  const verifyFiles = (files: ArchiveFiles): VerifiedBackup => {
    // Each file is released once parsed, to lower the peak memory.
    const consumeJson = (name: string): unknown => {
      const bytes = files.get(`${name}.json`);
      if (!bytes) throw new Error(`Invalid backup: ${name}.json is missing`);
      files.delete(`${name}.json`);
      return JSON.parse(utf8toString(bytes));
    };
    return {
      ...parseManifest(consumeJson('manifest')),
      settings: settingsSchema.parse(consumeJson('settings')),
      tables: backupRepository.verifyTables(consumeJson),
    };
  };

  return {
    shareBackup: async (onProgress) => {
      const exportedAt = clock.getCurrentInstant();
      const files = await writeQueue.enqueueRead(() => collectFiles(exportedAt, onProgress));
      await reportProgress(onProgress, 0.5);
      const bytes = await writeArchive(files);
      onProgress(1);
      const name = buildFileName(['Rowcall backup', getLocalDate(exportedAt)], 'zip');
      await fileSharer.shareFile({ name, mimeType: 'application/zip', bytes });
    },

    pickBackup: async (onProgress) => {
      const file = await filePicker.pickFile();
      if (!file) return null;
      if (file.sizeBytes > MAX_BACKUP_BYTES) throw createOversizeBackupError();
      try {
        await reportProgress(onProgress, 0.1);
        const files = await readArchive(await file.readBytes());
        await reportProgress(onProgress, 0.5);
        return verifyFiles(files);
      } catch (error) {
        throw isUserError(error) ? error : createUserError('Backup could not be read', error);
      }
    },

    restoreBackup: async ({ tables, settings }) => {
      await writeQueue.enqueueWrite(tables.replaceAllTables);
      try {
        await settingsService.updateSettings(settings);
        return { areSettingsRestored: true };
      } catch {
        return { areSettingsRestored: false };
      }
    },
  };
};
