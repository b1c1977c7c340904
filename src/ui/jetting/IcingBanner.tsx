import type { ReactNode } from 'react';

import { describeFullThrottleRisk, type Icing } from '../../domain/icing';
import { Banner } from '../Banner';

export function IcingBanner({ icing, onPress }: { icing: Icing; onPress?: () => void }): ReactNode {
  const title = describeFullThrottleRisk(icing);
  if (title === null) return null;
  const isSerious = icing.fullThrottle === 'serious';
  return (
    <Banner
      tone="icing"
      icon="icing"
      title={title}
      message={isSerious ? 'Warm the engine well and check that the throttle closes freely.' : undefined}
      isProminent={isSerious}
      onPress={onPress}
    />
  );
}
