import type { ReactNode } from 'react';

import { Chip } from '../Chip';

export function StaleChip(): ReactNode {
  return <Chip tone="warning" icon="time" label={'Weather is over 3\u00A0h old'} />;
}
