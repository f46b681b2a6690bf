export const JOB_ERROR_CODES = [
  'incorrectPassword',
  'passwordRequired',
  'notEncrypted',
  'corruptFile',
  'unsupportedFormat',
  'unsupportedEncryption',
  'unsupportedCharacters',
  'fileTooLarge',
  'imageTooLarge',
  'missingFile',
  'invalidOptions',
  'targetSizeUnreachable',
  'notEnoughSpace',
  'interrupted',
  'unexpected',
] as const;

export type JobErrorCode = (typeof JOB_ERROR_CODES)[number];

/** Values that the translated message interpolates, such as `smallestSizeBytes`. Never a password. */
export type JobErrorDetails = Record<string, string | number>;

/** The part of a `JobError` that can be stored and shown. */
export interface JobFailure {
  code: JobErrorCode;
  details: JobErrorDetails;
}

/** A failure that the screens translate by `code`. `message` is for developers. */
export class JobError extends Error implements JobFailure {
  override readonly name = 'JobError';
  readonly code: JobErrorCode;
  readonly details: JobErrorDetails;

  constructor(code: JobErrorCode, message: string, details: JobErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createFailure(code: JobErrorCode, details: JobErrorDetails = {}): JobFailure {
  return { code, details };
}
