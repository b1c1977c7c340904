import { object, type ObjectSchema } from 'yup';

import { adjustmentSchema, isoTimeSchema, labelSchema, sharedResultSchema, timedReadingSchema } from './schemaFields';
import { pickSnapshotContent, type SnapshotContent } from '../domain/snapshot';

export const SNAPSHOT_ID_PATTERN = /^[\w-]{12}$/;

const snapshotContentSchema: ObjectSchema<SnapshotContent> = object({
  engineName: labelSchema,
  homologationCode: labelSchema,
  fuelLabel: labelSchema,
  highAdjPct: adjustmentSchema.optional(),
  midAdjPct: adjustmentSchema.optional(),
  result: sharedResultSchema.required(),
  conditions: timedReadingSchema.required(),
  createdAt: isoTimeSchema,
})
  .required()
  .label('snapshot');

/** Drops every field outside the allowlist. Throws a yup `ValidationError` that names the invalid field. */
export function parseSnapshotContent(value: unknown): SnapshotContent {
  return pickSnapshotContent(snapshotContentSchema.validateSync(value, { strict: true }));
}
