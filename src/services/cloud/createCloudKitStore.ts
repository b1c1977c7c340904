import { requireNativeModule } from 'expo';
import { array, boolean, type InferType, number, object, type Schema, string } from 'yup';

import { CloudError, type CloudErrorCode, type CloudSaveResult, type CloudStore } from './CloudStore';

/** `plugins/modules/pitjet-cloud`. Every function resolves to JSON: its result, or `{ failure }`. */
interface PitjetCloudModule {
  getAccount: () => Promise<string>;
  createZone: () => Promise<string>;
  fetchChanges: (changeToken: string | null) => Promise<string>;
  saveRecords: (uploadsJson: string) => Promise<string>;
}

/** Keyed by the raw value of `CKError.Code`. */
const ERROR_CODES: Record<number, CloudErrorCode> = {
  9: 'notAuthenticated',
  21: 'changeTokenExpired',
  25: 'quotaExceeded',
  26: 'zoneNotFound',
  27: 'limitExceeded',
  28: 'userDeletedZone',
  36: 'notAuthenticated',
};

const failureSchema = object({ errorCode: number().required(), retryAfterSeconds: number() })
  .optional()
  .default(undefined);
const recordSchema = object({ id: string().required(), payload: string().defined(), changeTag: string().required() });
const responseSchema = object({ failure: failureSchema });
const accountSchema = object({ userRecordName: string().required() });
const changePageSchema = object({
  records: array(recordSchema.required()).required(),
  deletedIds: array(string().required()).required(),
  changeToken: string().required(),
  hasMorePages: boolean().required(),
});
const saveResponseSchema = object({
  saved: array(recordSchema.required()).required(),
  conflicts: array(recordSchema.required()).required(),
  failures: array(failureSchema.required()).required(),
});

function toCloudError(failure: NonNullable<InferType<typeof failureSchema>>): CloudError {
  return new CloudError(ERROR_CODES[failure.errorCode] ?? 'temporary', failure.retryAfterSeconds);
}

function parseResponse<Result>(json: string, schema: Schema<Result>): Result {
  const response = responseSchema.validateSync(JSON.parse(json), { strict: true });
  if (response.failure) throw toCloudError(response.failure);
  return schema.validateSync(response, { strict: true });
}

export function createCloudKitStore(): CloudStore {
  const nativeModule = requireNativeModule<PitjetCloudModule>('PitjetCloud');
  return {
    getAccountId: async () => parseResponse(await nativeModule.getAccount(), accountSchema).userRecordName,
    async createZone() {
      parseResponse(await nativeModule.createZone(), responseSchema);
    },
    fetchChanges: async (changeToken) => parseResponse(await nativeModule.fetchChanges(changeToken), changePageSchema),
    async saveRecords(uploads) {
      const { saved, conflicts, failures } = parseResponse(
        await nativeModule.saveRecords(JSON.stringify(uploads)),
        saveResponseSchema,
      );
      return [
        ...saved.map((record): CloudSaveResult => ({ outcome: 'saved', record })),
        ...conflicts.map((record): CloudSaveResult => ({ outcome: 'conflict', record })),
        ...failures.map((failure): CloudSaveResult => ({ outcome: 'failed', error: toCloudError(failure) })),
      ];
    },
  };
}
