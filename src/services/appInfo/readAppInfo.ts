import Constants from 'expo-constants';
import { object, string } from 'yup';

import type { AppInfo } from './AppInfo';

const appInfoSchema = object({
  version: string().required(),
  apiUrl: string().required(),
  supportEmail: string().required(),
});

export function readAppInfo(): AppInfo {
  const config = Constants.expoConfig;
  return appInfoSchema.validateSync({ ...config?.extra, version: config?.version }, { stripUnknown: true });
}
