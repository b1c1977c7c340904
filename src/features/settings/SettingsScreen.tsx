import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AlertSettings } from './AlertSettings';
import { resolveKart } from '../../catalog/resolveKart';
import { useContainer } from '../../container/ContainerContext';
import { useProfiles, useSettings } from '../../container/stateHooks';
import { describeKart } from '../../domain/kart';
import { TabHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedRow } from '../../ui/SegmentedRow';
import { Text } from '../../ui/Text';
import { UnitsCard } from '../../ui/UnitsCard';

const DARK_MODE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'On' },
  { value: 'light', label: 'Off' },
] as const;

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { services, stores } = useContainer();
  const settings = useSettings();
  const profiles = useProfiles();

  return (
    <ScreenLayout header={<TabHeader title="Settings" />}>
      <SectionLabel>Karts</SectionLabel>
      <ListCard>
        {profiles.toReversed().map((profile) => (
          <ListRow
            key={profile.id}
            icon="kart"
            title={profile.name}
            subtitle={describeKart(resolveKart(profile))}
            onPress={() => navigation.navigate('EngineSetup', { profileId: profile.id })}
          />
        ))}
        <ListRow icon="add" title="Add a kart" onPress={() => navigation.navigate('EngineSetup')} />
      </ListCard>
      <SectionLabel>Units</SectionLabel>
      <UnitsCard units={settings} onChange={stores.settings.updateState} />
      <SectionLabel>Alerts</SectionLabel>
      <AlertSettings />
      <SectionLabel>App</SectionLabel>
      <ListCard>
        <SegmentedRow
          title="Dark mode"
          options={DARK_MODE_OPTIONS}
          value={settings.theme}
          onChange={(theme) => stores.settings.updateState({ theme })}
        />
        <ListRow icon="help" title="Help and feedback" onPress={() => navigation.navigate('Help')} />
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        Pitjet {services.appInfo.version}
      </Text>
    </ScreenLayout>
  );
}
