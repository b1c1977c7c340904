import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '../services/Services';
import type { Stores } from '../stores/createStores';

export interface WorkflowContext {
  services: Services;
  stores: Stores;
  queryClient: QueryClient;
}
