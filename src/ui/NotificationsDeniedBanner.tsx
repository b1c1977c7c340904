import type { ReactNode } from 'react';

import { Banner } from './Banner';

export function NotificationsDeniedBanner({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="alertsOff"
      title="Notifications are off for Pitjet"
      message="Allow them in Settings to hear when the jet changes."
      onPress={onOpenSettings}
    />
  );
}
