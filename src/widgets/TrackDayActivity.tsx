import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';

import type { GlancePayload } from '../contracts/glancePayload';

/** The widget extension evaluates this function's source on its own, so it can use no module constant or shared function. */
export function TrackDayActivity(payload: GlancePayload, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const colors = {
    background: '#0D0F12',
    text: '#F4F3EF',
    muted: '#A0A6B1',
    accent: '#FFD21E',
    onAccent: '#14161A',
    warning: '#FFCB5C',
  };
  const hasJet = Boolean(payload.mainJet);
  const isStale = hasJet && environment.isStale === true;
  const jetColor = hasJet && !isStale ? colors.accent : colors.muted;
  const mainJet = payload.mainJet || '–';
  const clipLabel = hasJet ? `Clip ${payload.clip}` : 'No jet yet';
  const kartLabel = [payload.kartName, payload.trackName].filter(Boolean).join(' · ') || 'Tap to open Pitjet';

  function createTextModifiers(size: number, color: string): ReturnType<typeof font>[] {
    const weight = size >= 15 ? 'bold' : 'medium';
    return [
      font({ size, weight, design: 'rounded' }),
      monospacedDigit(),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(0.7),
    ];
  }

  function renderText(text: string, size: number, color: string): JSX.Element {
    return <Text modifiers={createTextModifiers(size, color)}>{text}</Text>;
  }

  function renderReadingDate(dateStyle: 'relative' | 'time'): JSX.Element | null {
    const modifiers = createTextModifiers(12, colors.muted).concat(multilineTextAlignment('trailing'));
    return hasJet ? <Text date={new Date(payload.fetchedAtMs)} dateStyle={dateStyle} modifiers={modifiers} /> : null;
  }

  // A relative date takes all free width unless its frame is limited.
  const dataAge = (
    <VStack alignment="trailing" spacing={0} modifiers={[frame({ width: 84, alignment: 'trailing' })]}>
      {renderReadingDate('relative')}
      {renderReadingDate('time')}
    </VStack>
  );
  const statusLine = isStale
    ? renderText(payload.staleLabel, 14, colors.warning)
    : renderText([payload.isForecast && 'Forecast', payload.nextChange].filter(Boolean).join(' · '), 14, colors.muted);

  return {
    banner: (
      <HStack spacing={14} modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.background)]}>
        <VStack modifiers={[frame({ width: 108, height: 80 }), background(jetColor), cornerRadius(16)]}>
          {renderText(mainJet, 50, colors.onAccent)}
        </VStack>
        <VStack alignment="leading" spacing={2}>
          <HStack>
            {renderText(clipLabel, 26, colors.text)}
            <Spacer />
            {dataAge}
          </HStack>
          {renderText(kartLabel, 14, colors.text)}
          {statusLine}
        </VStack>
      </HStack>
    ),
    bannerSmall: (
      <HStack spacing={8} modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.background)]}>
        {renderText(mainJet, 40, jetColor)}
        <VStack alignment="trailing" spacing={0}>
          {renderText(clipLabel, 16, colors.text)}
          {isStale ? statusLine : renderText(payload.kartName || '', 12, colors.text)}
          {renderReadingDate('relative')}
        </VStack>
      </HStack>
    ),
    compactLeading: renderText(mainJet, 17, jetColor),
    compactTrailing: isStale ? renderText('Old', 15, colors.warning) : renderText(clipLabel, 15, colors.text),
    minimal: isStale ? renderText('Old', 13, colors.warning) : renderText(mainJet, 15, jetColor),
    expandedLeading: renderText(mainJet, 44, jetColor),
    expandedTrailing: renderText(clipLabel, 26, colors.text),
    expandedBottom: (
      <HStack modifiers={[padding({ horizontal: 8 })]}>
        <VStack alignment="leading" spacing={2}>
          {renderText(kartLabel, 14, colors.text)}
          {statusLine}
        </VStack>
        <Spacer />
        {dataAge}
      </HStack>
    ),
  };
}
