import { z } from 'zod';

import { contentMetadataSchema, instantSchema } from '../records/fields';

export const PROMOTION_CATEGORIES = [
  'grooming',
  'food',
  'health',
  'training',
  'accessories',
  'care',
] as const;

export const promotionFieldsSchema = z
  .object({
    businessName: z.string().trim().min(1).max(80),
    category: z.enum(PROMOTION_CATEGORIES),
    title: z.string().trim().min(1).max(120),
    discountText: z.string().trim().min(1).max(16),
    details: z.string().trim().max(2000),
    code: z.string().trim().min(1).max(32).nullable(),
    isExclusive: z.boolean(),
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    message: 'endsAt must be after startsAt',
  });

export const promotionSchema = promotionFieldsSchema.safeExtend(contentMetadataSchema.shape);

export type PromotionCategory = (typeof PROMOTION_CATEGORIES)[number];
export type PromotionFields = z.infer<typeof promotionFieldsSchema>;
export type Promotion = z.infer<typeof promotionSchema>;
