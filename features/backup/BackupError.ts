export type BackupErrorCode = 'notBackup' | 'damagedBackup' | 'newerBackup';

/** A refused backup file. The screen translates `code`. */
export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}
