import { Barometer as BarometerSensor, Pedometer } from 'expo-sensors';

import type { Barometer } from './Barometer';
import { calculateMedian } from '../../domain/median';
import { resolveWithin } from '../clock/resolveWithin';

const SAMPLE_COUNT = 3;
const SAMPLING_TIMEOUT_MS = 10_000;

async function collectSamplesHpa(): Promise<number[] | null> {
  const samplesHpa: number[] = [];
  const sampling = new Promise<number[]>((resolve) => {
    BarometerSensor.addListener(({ pressure }) => {
      samplesHpa.push(pressure);
      if (samplesHpa.length === SAMPLE_COUNT) resolve([...samplesHpa]);
    });
  });
  return resolveWithin(sampling, SAMPLING_TIMEOUT_MS).finally(() => BarometerSensor.removeAllListeners());
}

export function createDeviceBarometer(): Barometer {
  return {
    async readPressure() {
      if (!(await BarometerSensor.isAvailableAsync())) return { kind: 'unavailable' };
      // The barometer's own permission call always reports granted. The pedometer's asks for Motion access.
      if ((await Pedometer.requestPermissionsAsync()).status === 'denied') return { kind: 'denied' };

      const samplesHpa = await collectSamplesHpa();
      return samplesHpa
        ? { kind: 'pressure', stationPressureHpa: calculateMedian(samplesHpa) }
        : { kind: 'unavailable' };
    },
  };
}
