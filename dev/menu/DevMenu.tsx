import { type ReactNode, useEffect, useState } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';

import { formatDateAndTime, HOUR_MS, toIsoTime } from '../../src/domain/time';
import { Button } from '../../src/ui/Button';
import { Row } from '../../src/ui/Flex';
import { SectionLabel } from '../../src/ui/SectionLabel';
import { Text } from '../../src/ui/Text';
import { ColorSchemeContext, SPACING, THEME_COLORS } from '../../src/ui/theme';
import { createDevSetup, type DevSetup, saveDevSetup, setClockTime } from '../devSetup';
import { type FaultName, FAULTS } from '../faults';
import type { DevLaunch } from '../launchDevApp';
import { SCENARIOS } from '../scenarios';
import { FakeOutput } from './FakeOutput';

const CLOCK_STEPS_HOURS = [0.5, 1, 4, 12];
const HOME_INDICATOR_HEIGHT = Platform.OS === 'ios' ? 24 : 0;

/** A panel below the app. It takes its own space, so it never covers a control. */
export function DevMenu({
  launch: { setup, fakes },
  onRelaunch,
}: {
  launch: DevLaunch;
  onRelaunch: (setup: DevSetup) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [nowMs, setNowMs] = useState(fakes.clock.getNowMs);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(fakes.clock.getNowMs()), 500);
    return () => clearInterval(interval);
  }, [fakes]);

  function advanceClock(hours: number): void {
    fakes.clock.advanceTime(hours * HOUR_MS);
    void saveDevSetup(setClockTime(setup, fakes.clock.getNowMs()));
  }

  function toggleFault(name: FaultName): void {
    const faultNames = setup.faultNames.includes(name)
      ? setup.faultNames.filter((other) => other !== name)
      : [...setup.faultNames, name];
    onRelaunch({ ...setClockTime(setup, nowMs), faultNames });
  }

  return (
    <ColorSchemeContext value="dark">
      <View
        style={{ maxHeight: '45%', paddingBottom: HOME_INDICATOR_HEIGHT, backgroundColor: THEME_COLORS.dark.paper }}
      >
        <Pressable role="button" aria-label="Dev menu" onPress={() => setIsOpen(!isOpen)} style={{ padding: 4 }}>
          <Text variant="caption" color="textMuted" align="center">
            {isOpen ? 'Close dev menu' : 'Dev menu'} · {setup.scenarioName} · {formatDateAndTime(toIsoTime(nowMs))}
          </Text>
        </Pressable>
        {isOpen && (
          <ScrollView contentContainerStyle={{ gap: SPACING.gap, padding: SPACING.screen, paddingTop: 0 }}>
            <SectionLabel>Clock and system</SectionLabel>
            <Row shouldWrap>
              {CLOCK_STEPS_HOURS.map((hours) => (
                <Button
                  key={hours}
                  label={`+${hours} h`}
                  size="small"
                  variant="secondary"
                  onPress={() => advanceClock(hours)}
                />
              ))}
              <Button
                label="Run background task"
                size="small"
                variant="secondary"
                onPress={() => void fakes.backgroundTask.handler?.()}
              />
            </Row>
            <FakeOutput fakes={fakes} />
            <SectionLabel>Scenario (replaces the stored data)</SectionLabel>
            <Row shouldWrap>
              {Object.keys(SCENARIOS).map((name) => (
                <Button
                  key={name}
                  label={name}
                  size="small"
                  variant={name === setup.scenarioName ? 'primary' : 'secondary'}
                  onPress={() => onRelaunch(createDevSetup(name))}
                />
              ))}
            </Row>
            <SectionLabel>Faults (relaunches the app)</SectionLabel>
            <Row shouldWrap>
              {(Object.keys(FAULTS) as FaultName[]).map((name) => (
                <Button
                  key={name}
                  label={name}
                  size="small"
                  variant={setup.faultNames.includes(name) ? 'primary' : 'secondary'}
                  onPress={() => toggleFault(name)}
                />
              ))}
            </Row>
          </ScrollView>
        )}
      </View>
    </ColorSchemeContext>
  );
}
