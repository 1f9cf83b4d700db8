import { z } from 'zod';
import { timestampSchema } from './diaryRecord';

export const PRODUCT_IDS = ['premium_monthly', 'premium_yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const entitlementRequestSchema = z.object({
  platform: z.enum(['ios', 'android']),
  receipt: z.string().min(1).max(32_768),
});
export type EntitlementRequest = z.infer<typeof entitlementRequestSchema>;
export type StorePlatform = EntitlementRequest['platform'];

export const entitlementResponseSchema = z.object({
  entitlementToken: z.string(),
  productId: z.enum(PRODUCT_IDS),
  expiresAt: timestampSchema,
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;
