import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  invalidImage: 400,
  /** The store does not know the receipt, or it belongs to another app or product. */
  invalidReceipt: 400,
  /** A wrong, used or expired sign-in code, or a rejected Apple identity token. */
  invalidCredentials: 401,
  /** A missing, expired or revoked bearer token. */
  invalidToken: 401,
  /** The account has no active purchase, or the submitted purchase is expired or refunded. */
  entitlementRequired: 403,
  notFound: 404,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  scanLimitReached: 429,
  internalError: 500,
  /** The mail server, a store or the recognizer failed. */
  upstreamError: 502,
  serverBusy: 503,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The body of every error response except the `/sync` 409. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
