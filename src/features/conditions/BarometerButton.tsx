import { type ReactNode, useState } from 'react';

import { useContainer } from '../../container/ContainerContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

export function BarometerButton({ onRead }: { onRead: (stationPressureHpa: number) => void }): ReactNode {
  const { barometer, links } = useContainer().services;
  const [status, setStatus] = useState<'idle' | 'reading' | 'denied' | 'unavailable'>('idle');

  async function readBarometer(): Promise<void> {
    setStatus('reading');
    const reading = await barometer.readPressure().catch(() => ({ kind: 'unavailable' }) as const);
    if (reading.kind !== 'pressure') return setStatus(reading.kind);
    setStatus('idle');
    onRead(reading.stationPressureHpa);
  }

  return (
    <>
      <Button
        label="Use phone barometer"
        icon="phone"
        variant="secondary"
        size="small"
        isBusy={status === 'reading'}
        onPress={() => void readBarometer()}
      />
      {status === 'denied' && (
        <Banner
          tone="warning"
          icon="warning"
          title="The barometer needs permission"
          message="Allow Motion & Fitness for Pitjet in Settings."
          onPress={() => void links.openSystemSettings()}
        />
      )}
      {status === 'unavailable' && (
        <Banner
          tone="warning"
          icon="warning"
          title="No reading from the barometer"
          message="Enter the pressure by hand."
        />
      )}
    </>
  );
}
