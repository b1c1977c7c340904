import { object, type ObjectSchema, string, type StringSchema } from 'yup';

import type { FixedParts } from '../../domain/engine';
import { IDLE_JET_RANGE, MAX_PART_NAME_LENGTH } from '../../domain/limits';
import { defineIntegerField, parseField, unwrapFieldResult } from '../../domain/numberField';
import { createNumberTextSchema } from '../../ui/form/textSchemas';

export type PartsInput = Record<keyof FixedParts, string>;

const IDLE_JET_FIELD = defineIntegerField('Idle jet', IDLE_JET_RANGE);

function createPartNameSchema(label: string): StringSchema<string> {
  const message = `${label} is the code stamped on the part: up to ${MAX_PART_NAME_LENGTH} letters and digits.`;
  return string()
    .trim()
    .uppercase()
    .required(message)
    .max(MAX_PART_NAME_LENGTH, message)
    .matches(/^[A-Z\d ./-]+$/, message);
}

export function createPartsSchema(hasIdleDiffuser: boolean): ObjectSchema<PartsInput> {
  return object({
    needle: createPartNameSchema('Needle'),
    sprayNozzle: createPartNameSchema('Spray nozzle'),
    idleDiffuser: hasIdleDiffuser ? createPartNameSchema('Idle diffuser') : string().defined(),
    idleJet: createNumberTextSchema(IDLE_JET_FIELD),
  });
}

export function formatPartsInput({ needle, sprayNozzle, idleDiffuser, idleJet }: FixedParts): PartsInput {
  return { needle, sprayNozzle, idleDiffuser: idleDiffuser ?? '', idleJet: String(idleJet) };
}

/** `input` must be valid. */
export function parsePartsInput(input: PartsInput): FixedParts {
  return {
    ...input,
    idleDiffuser: input.idleDiffuser || null,
    idleJet: unwrapFieldResult(parseField(input.idleJet, IDLE_JET_FIELD)),
  };
}
