import { type ReactNode, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';

import { BarometerButton } from './BarometerButton';
import { IcingCard } from './IcingCard';
import { SourceCard } from './SourceCard';
import { useConditionsForm } from './useConditionsForm';
import { useContainer } from '../../container/ContainerContext';
import { useSettings } from '../../container/stateHooks';
import { useWeatherFetch } from '../../container/useWeatherFetch';
import { formatMagnitude } from '../../domain/units';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { AirFields } from '../../ui/form/AirFields';
import { reviewChosenTrack } from '../../workflows/weather/locateDevice';

export function ConditionsScreen(): ReactNode {
  const container = useContainer();
  const units = useSettings();
  const weatherFetch = useWeatherFetch();
  const { form, markEdited, fetchWeather, submitForm } = useConditionsForm();

  useEffect(() => void reviewChosenTrack(container), [container]);

  function fillStationPressure(stationPressureHpa: number): void {
    form.setValue('pressureKind', 'station');
    form.setValue('pressureHpa', formatMagnitude(stationPressureHpa, units.pressUnit), { shouldValidate: true });
    markEdited('pressureKind');
    markEdited('pressureHpa');
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        hasTextFields
        header={<BackHeader title="Conditions" />}
        footer={<Button label="Show jetting" onPress={submitForm} />}
      >
        <SourceCard weatherFetch={weatherFetch} onFetch={fetchWeather} />
        {weatherFetch.notice && <Banner {...weatherFetch.notice} />}
        <AirFields units={units} onEdit={markEdited}>
          <BarometerButton onRead={fillStationPressure} />
        </AirFields>
        <IcingCard />
      </ScreenLayout>
    </FormProvider>
  );
}
