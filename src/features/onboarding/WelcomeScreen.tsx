import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useContainer } from '../../container/ContainerContext';
import { useSettings } from '../../container/stateHooks';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Flex';
import { NeedleDiagram } from '../../ui/jetting/NeedleDiagram';
import { Logo } from '../../ui/Logo';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { UnitsCard } from '../../ui/UnitsCard';

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { stores } = useContainer();
  const settings = useSettings();
  const needleHeight = Math.min(256, useWindowDimensions().height * 0.3);

  return (
    <ScreenLayout footer={<Button label="Continue" onPress={() => navigation.navigate('LocationPermission')} />}>
      <Plate>
        <Row align="stretch" gap={0}>
          <Column shouldFill justify="space-between" gap={12}>
            <Row gap={10}>
              <Logo size={44} isInverted />
              <Text variant="title">Pitjet</Text>
            </Row>
            <Text variant="hero" role="heading">
              {'The right\njet for\ntoday’s air.'}
            </Text>
          </Column>
          <NeedleDiagram clip={3} height={needleHeight} />
        </Row>
      </Plate>
      <Column>
        <Text variant="subtitle" role="heading">
          Your units
        </Text>
        <Text variant="secondary" color="textMuted">
          Set from your region. Change them any time.
        </Text>
      </Column>
      <UnitsCard units={settings} onChange={stores.settings.updateState} />
    </ScreenLayout>
  );
}
