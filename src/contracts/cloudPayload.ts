import { mixed, number, object, string } from 'yup';

import { profileSchema, runSchema } from './recordSchemas';
import type { EngineProfile } from '../domain/profile';
import type { Run } from '../domain/run';
import type { SyncedRecord } from '../domain/syncedRecord';

const CLOUD_FORMAT_VERSION = 1;

export type CloudRecordKind = 'profile' | 'run';

export type CloudPayload =
  | { kind: 'profile'; record: EngineProfile }
  | { kind: 'run'; record: Run }
  /** Written by a later release. */
  | { kind: 'unsupported' }
  | { kind: 'corrupt' };

const envelopeSchema = object({ version: number().required(), kind: string(), record: mixed() }).required();

export function encodeCloudPayload(kind: CloudRecordKind, record: SyncedRecord): string {
  return JSON.stringify({ version: CLOUD_FORMAT_VERSION, kind, record });
}

export function decodeCloudPayload(payload: string): CloudPayload {
  try {
    const { version, kind, record } = envelopeSchema.validateSync(JSON.parse(payload), { strict: true });
    if (version > CLOUD_FORMAT_VERSION) return { kind: 'unsupported' };
    if (kind === 'profile') return { kind, record: profileSchema.validateSync(record, { strict: true }) };
    if (kind === 'run') return { kind, record: runSchema.validateSync(record, { strict: true }) };
    return { kind: 'unsupported' };
  } catch {
    return { kind: 'corrupt' };
  }
}
