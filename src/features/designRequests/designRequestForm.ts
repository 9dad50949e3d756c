import {t} from 'i18next';
import * as z from 'zod/mini';

import type {designRequests} from '@/i18n/en/designRequests';
import type {DesignRequestInput, DesignStyle} from '@/services/generatedApi';
import {parseCedis} from '@/utils/money';

const MIN_BUDGET_PESEWAS = 10_000;
const MAX_BUDGET_PESEWAS = 100_000_000;
const MAX_ROOM_SIZE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 1000;

export const ROOM_TYPES = [
  'Living room',
  'Bedroom',
  'Dining room',
  'Kitchen',
  'Office',
  'Veranda',
  'Other room',
] as const;

export const DESIGN_STYLES = [
  'modern',
  'minimalist',
  'African contemporary',
  'boho',
  'classic',
  'Scandinavian',
  'other',
] as const satisfies DesignStyle[];

export const CONTACT_TIMES = ['Any time', 'Morning', 'Afternoon', 'Evening'] as const;

/** Counts code points, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns zod's error option. The text is looked up at validation, after i18next has started. */
function createErrorOption(key: keyof typeof designRequests.validation) {
  return {error: () => t(`designRequests.validation.${key}`)};
}

const fieldsSchema = z.object({
  roomType: z.pipe(z.string(), z.enum(ROOM_TYPES, createErrorOption('roomTypeRequired'))),
  roomSize: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, createErrorOption('roomSizeRequired')),
      z.maxLength(MAX_ROOM_SIZE_LENGTH, createErrorOption('roomSizeTooLong')),
    ),
  style: z.pipe(z.string(), z.enum(DESIGN_STYLES, createErrorOption('styleRequired'))),
  budget: z.pipe(
    z.transform(parseCedis),
    z
      .int(createErrorOption('budgetInvalid'))
      .check(
        z.gte(MIN_BUDGET_PESEWAS, createErrorOption('budgetTooLow')),
        z.lte(MAX_BUDGET_PESEWAS, createErrorOption('budgetTooHigh')),
      ),
  ),
  notes: z.string().check(
    z.trim(),
    z.refine(
      notes => countCharacters(notes) <= MAX_NOTES_LENGTH,
      createErrorOption('notesTooLong'),
    ),
  ),
  contactTime: z.string(),
});

/** Validates a DesignRequestDraft and converts it to the API's request body. */
export const designRequestFormSchema = z.pipe(
  fieldsSchema,
  z.transform((fields): DesignRequestInput => ({
    room_type: fields.roomType,
    room_size: fields.roomSize,
    style: fields.style,
    budget_pesewas: fields.budget,
    notes: fields.notes,
    contact_time: fields.contactTime,
  })),
);
