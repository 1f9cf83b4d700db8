import { LANGUAGES } from '@gout/domain';
import { z } from 'zod';
import { timestampSchema } from './diaryRecord';

export const SIGN_IN_CODE_LENGTH = 8;

export const emailSchema = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email());

/** Accepts a code as people copy or type it: with spaces, hyphens or full-width digits. */
export const signInCodeSchema = z
  .string()
  .max(64)
  .normalize('NFKC')
  .transform((code) => code.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH));

export const codeRequestSchema = z.object({ email: emailSchema, language: z.enum(LANGUAGES) });
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const appleRequestSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  authorizationCode: z.string().min(1).max(1024),
  /** The raw nonce. The `nonce` claim of `identityToken` is its SHA-256 digest in hexadecimal. */
  nonce: z.string().min(1).max(256),
});
export type AppleRequest = z.infer<typeof appleRequestSchema>;

export const sessionResponseSchema = z.object({
  token: z.string(),
  userId: z.string(),
  dataDeletedAt: timestampSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
