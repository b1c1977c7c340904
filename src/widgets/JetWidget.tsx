import { AccessoryWidgetBackground, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { GlancePayload } from '../contracts/glancePayload';

/**
 * The widget extension evaluates this function's source on its own, so it can use no module constant or shared
 * function. The gallery placeholder passes an empty `payload`.
 */
export function JetWidget(
  payload: Partial<GlancePayload>,
  environment: WidgetEnvironment & { showsContainerBackground?: boolean },
): JSX.Element {
  'widget';
  const family = environment.widgetFamily;
  const isStale = Boolean(payload.mainJet) && environment.date.getTime() >= (payload.staleAtMs ?? 0);
  // StandBy and tinted home screens remove the background, and iOS 16, which has no content margins, never draws it.
  const hasPlate =
    !family.startsWith('accessory') &&
    environment.widgetRenderingMode === 'fullColor' &&
    environment.showsContainerBackground !== false &&
    environment.widgetContentMargins !== undefined;
  const plate = isStale ? { background: '#585D66', text: '#FFFFFF' } : { background: '#FFD21E', text: '#14161A' };
  const rootModifiers = [
    containerBackground(hasPlate ? plate.background : '#00000000', 'widget'),
    widgetURL(payload.url ?? 'pitjet://results/'),
  ];
  if (hasPlate) rootModifiers.push(foregroundStyle(plate.text));

  function createTextModifiers(size: number, weight: 'medium' | 'bold'): ReturnType<typeof font>[] {
    return [font({ size, weight, design: 'rounded' }), monospacedDigit(), lineLimit(1), minimumScaleFactor(0.6)];
  }

  function renderText(text: string | undefined, size: number, weight: 'medium' | 'bold' = 'bold'): JSX.Element {
    return <Text modifiers={createTextModifiers(size, weight)}>{text ?? ''}</Text>;
  }

  function renderDataAge(alignment: 'leading' | 'trailing'): JSX.Element {
    const modifiers = createTextModifiers(12, 'medium').concat(multilineTextAlignment(alignment));
    return <Text date={new Date(payload.fetchedAtMs ?? 0)} dateStyle="relative" modifiers={modifiers} />;
  }

  if (!payload.mainJet) {
    const hasOneLine = family === 'accessoryInline' || family === 'accessoryCircular';
    return (
      <VStack spacing={2} modifiers={rootModifiers}>
        {renderText('No jet yet', hasOneLine ? 14 : 20)}
        {hasOneLine ? null : renderText('Tap to open Pitjet', 13, 'medium')}
      </VStack>
    );
  }

  const forecastLabel = payload.isForecast ? 'Forecast' : '';
  const statusLabel = isStale ? payload.staleLabel : forecastLabel;
  const heading = statusLabel ? `${statusLabel} · ${payload.kartName}` : payload.kartName;
  const clipLabel = `Clip ${payload.clip}`;

  switch (family) {
    case 'accessoryInline':
      return (
        <HStack modifiers={rootModifiers}>
          {renderText(`${payload.mainJet} · ${clipLabel} · ${statusLabel || payload.kartName}`, 14)}
        </HStack>
      );
    case 'accessoryCircular':
      return (
        <ZStack modifiers={rootModifiers}>
          <AccessoryWidgetBackground />
          <VStack spacing={0}>
            {renderText(payload.mainJet, 22)}
            {renderText(isStale ? 'Old' : forecastLabel || clipLabel, 10, 'medium')}
          </VStack>
        </ZStack>
      );
    case 'accessoryRectangular':
      return (
        <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
          {renderText(heading, 12, 'medium')}
          {renderText(`${payload.mainJet} · ${clipLabel}`, 24)}
          {renderDataAge('leading')}
        </VStack>
      );
    case 'systemSmall':
      return (
        <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
          {renderText(heading, 13)}
          {renderText(payload.mainJet, 72)}
          <HStack alignment="firstTextBaseline">
            {renderText(clipLabel, 16)}
            {renderDataAge('trailing')}
          </HStack>
        </VStack>
      );
    default:
      return (
        <HStack spacing={16} modifiers={rootModifiers}>
          {renderText(payload.mainJet, 80)}
          <VStack alignment="leading" spacing={2}>
            {renderText(clipLabel, 26)}
            {renderText(heading, 14)}
            {renderText(payload.nextChange || payload.trackName, 13, 'medium')}
            {renderDataAge('leading')}
          </VStack>
          <Spacer minLength={0} />
        </HStack>
      );
  }
}
