import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useEngineDraft } from './EngineSetupContext';
import { getHomologation } from '../../catalog/engines';
import { getFuel } from '../../catalog/fuels';
import { formatJetSetting } from '../../domain/jetting';
import { formatCount } from '../../domain/numberFormat';
import { isBaselineRequired, type ProfileDraft } from '../../domain/profile';
import { formatDensity } from '../../domain/units';
import { Banner } from '../../ui/Banner';
import { FormTextRow } from '../../ui/form/FormTextRow';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

function describeBaseline(draft: ProfileDraft): { title: string; subtitle: string } {
  const { baseline } = draft;
  if (baseline) {
    return {
      title: `Baseline: ${formatJetSetting(baseline)}`,
      subtitle: `Ran well at ${formatDensity(baseline.densityKgM3)}. Another engine, needle or spray nozzle clears it.`,
    };
  }
  return isBaselineRequired(draft, getHomologation(draft))
    ? { title: 'Add the jet that is fitted now', subtitle: 'Required: no safe starting jet is known for this setup.' }
    : { title: 'Add a jet that ran well', subtitle: 'Without one, results start on the rich side.' };
}

/** The fields that the jet depends on, and the kart's name. */
export function JettingSection(): ReactNode {
  const navigation = useNavigation();
  const { savedProfile, draft } = useEngineDraft();
  const ownedSizeCount = draft.availableJetSizes.length;
  const isEngineChanged = savedProfile !== null && savedProfile.engineId !== draft.engineId;

  return (
    <>
      {isEngineChanged && (
        <Banner
          tone="warning"
          icon="warning"
          title="You changed the engine"
          message="Saving clears the old engine’s baseline, adjustments, confirmed parts and list of jets."
        />
      )}
      <ListCard>
        <FormTextRow name="name" label="Name" autoCapitalize="words" />
        <ListRow
          title="Homologation"
          value={getHomologation(draft).code}
          onPress={() => navigation.navigate('Homologation')}
        />
        <ListRow title="Fuel" value={getFuel(draft).label} onPress={() => navigation.navigate('Fuel')} />
        <ListRow
          title="Jets I own"
          value={ownedSizeCount > 0 ? formatCount(ownedSizeCount, 'size') : 'Optional'}
          onPress={() => navigation.navigate('OwnedJets')}
        />
      </ListCard>
      <ListCard isOutlined={!draft.baseline}>
        <ListRow icon="baseline" {...describeBaseline(draft)} onPress={() => navigation.navigate('Baseline')} />
      </ListCard>
    </>
  );
}
