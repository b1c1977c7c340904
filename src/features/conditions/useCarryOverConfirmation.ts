import { findTrack } from '../../catalog/tracks';
import { useContainer } from '../../container/ContainerContext';
import { useSettings, useWeather } from '../../container/stateHooks';
import { AIR_FIELD_NAMES, type AirInput, describeAirValue, hasWeatherEdit } from '../../domain/airInput';
import { isReadingStale } from '../../domain/conditions';
import { isReadingNear } from '../../domain/site';
import { formatDataAge } from '../../domain/time';
import { useShowDialog } from '../../ui/Dialog';

type ConfirmCarryOver = (editedNames: readonly (keyof AirInput)[], onConfirm: () => void) => void;

/** Returns a function that asks before unedited values from another time or site become part of a new reading. */
export function useCarryOverConfirmation(): ConfirmCarryOver {
  const { clock } = useContainer().services;
  const showDialog = useShowDialog();
  const units = useSettings();
  const { conditions, chosenTrack } = useWeather();
  const track = findTrack(chosenTrack?.trackId);

  return (editedNames, onConfirm) => {
    const isTyped = hasWeatherEdit(editedNames);
    const carriedNames = AIR_FIELD_NAMES.filter(
      (name) => !editedNames.includes(name) && !(name === 'altitudeM' && track),
    );
    if (!conditions || carriedNames.length === 0) return onConfirm();

    const nowMs = clock.getNowMs();
    const isFromOtherSite = track !== null && !isReadingNear(conditions, track);
    if (!isFromOtherSite && !(isTyped && isReadingStale(conditions, nowMs))) return onConfirm();

    const origin = isFromOtherSite ? 'was taken somewhere else' : `is ${formatDataAge(conditions.fetchedAt, nowMs)}`;
    showDialog({
      title: 'Is the rest still right?',
      message: `Your last reading ${origin}. You have not changed: ${carriedNames.map((name) => describeAirValue(conditions, name, units)).join(', ')}.`,
      actions: [
        { label: 'Update the rest', variant: 'primary' },
        { label: 'It is still right', variant: 'secondary', onPress: onConfirm },
      ],
    });
  };
}
