import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@gout/protocol';

/** `message` is sent to the client and logged, so it must not contain personal data. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'HttpError';
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}
