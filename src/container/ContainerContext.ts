import { createContext, use } from 'react';

import type { AppContainer } from './createAppContainer';

export const ContainerContext = createContext<AppContainer | null>(null);

export function useContainer(): AppContainer {
  const container = use(ContainerContext);
  if (!container) throw new Error('useContainer was called outside a ContainerContext provider');
  return container;
}
