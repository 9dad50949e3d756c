import {nanoid} from '@reduxjs/toolkit';
import {t} from 'i18next';
import * as z from 'zod/mini';

import {AXES, parseCentimetres} from '@/utils/dimensions';

import type {Space} from './spacesSlice';

const MAX_NAME_LENGTH = 40;
export const LENGTH_RANGE_CM = {min: 1, max: 2000};

function isLengthInRange(lengthCm: number | null): boolean {
  return lengthCm === null || (lengthCm >= LENGTH_RANGE_CM.min && lengthCm <= LENGTH_RANGE_CM.max);
}

/** Converts typed text to centimetres. Blank text becomes null. */
function createLengthSchema() {
  const textSchema = z.string().check(
    z.trim(),
    z.refine(
      text => text === '' || parseCentimetres(text) !== null,
      t('spaces.editor.lengthInvalid'),
    ),
    z.refine(
      text => isLengthInRange(parseCentimetres(text)),
      t('spaces.editor.lengthOutOfRange', LENGTH_RANGE_CM),
    ),
  );
  return z.pipe(textSchema, z.transform(parseCentimetres));
}

/** The name must differ from those of `otherSpaces`, and at least one length is required. */
export function createSpaceFormSchema(otherSpaces: Space[]) {
  const existingNames = otherSpaces.map(space => space.name.toLowerCase());
  const lengthSchema = createLengthSchema();
  return z
    .object({
      id: z.string(),
      name: z.string().check(
        z.trim(),
        z.minLength(1, t('spaces.editor.nameRequired')),
        z.maxLength(MAX_NAME_LENGTH, t('spaces.editor.nameTooLong', {maxLength: MAX_NAME_LENGTH})),
        z.refine(name => !existingNames.includes(name.toLowerCase()), t('spaces.editor.nameTaken')),
      ),
      width_cm: lengthSchema,
      depth_cm: lengthSchema,
      height_cm: lengthSchema,
    })
    .check(
      z.refine(fields => AXES.some(axis => fields[axis] !== null), {
        path: ['width_cm'],
        error: t('spaces.editor.lengthRequired'),
      }),
    );
}

type SpaceFormValues = z.input<ReturnType<typeof createSpaceFormSchema>>;

export function buildSpaceFormValues(space: Space | undefined): SpaceFormValues {
  return {
    // The id is fixed when the form opens, so that a double tap on Save makes one space.
    id: space?.id ?? nanoid(),
    name: space?.name ?? '',
    width_cm: String(space?.width_cm ?? ''),
    depth_cm: String(space?.depth_cm ?? ''),
    height_cm: String(space?.height_cm ?? ''),
  };
}
