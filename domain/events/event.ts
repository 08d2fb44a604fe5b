import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { contentMetadataSchema, instantSchema } from '../records/fields';

export const EVENT_TYPES = ['social', 'seminar', 'attraction'] as const;

export const eventFieldsSchema = z
  .object({
    type: z.enum(EVENT_TYPES),
    title: z.string().trim().min(1).max(120),
    description: z.string().trim().max(4000),
    startsAt: instantSchema,
    endsAt: instantSchema,
    ...coordinatesSchema.shape,
    address: z.string().trim().min(1).max(200),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    message: 'endsAt must be after startsAt',
  });

export const eventSchema = eventFieldsSchema.safeExtend(contentMetadataSchema.shape);

export type EventType = (typeof EVENT_TYPES)[number];
export type EventFields = z.infer<typeof eventFieldsSchema>;
export type CityEvent = z.infer<typeof eventSchema>;
