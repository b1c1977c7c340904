import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from './IdGenerator';

export function createUuidGenerator(): IdGenerator {
  return { createId: () => randomUUID() };
}
