import { createContext, type ReactNode, use, useState } from 'react';

import { useContainer } from '../../container/ContainerContext';
import type { EngineProfile, ProfileDraft } from '../../domain/profile';
import { findProfile } from '../../stores/selectors';

interface EngineSetup<Draft> {
  /** The profile as it was when editing began, or null for a new engine. */
  savedProfile: EngineProfile | null;
  draft: Draft;
  setDraft: (draft: ProfileDraft) => void;
}

const EngineSetupContext = createContext<EngineSetup<ProfileDraft | null> | null>(null);

/** Holds the draft that the Engine setup screens share. A new draft is null until the user picks an engine. */
export function EngineSetupProvider({ profileId, children }: { profileId?: string; children: ReactNode }): ReactNode {
  const { stores } = useContainer();
  const [savedProfile] = useState(() => (profileId ? findProfile(stores, profileId) : null));
  const [draft, setDraft] = useState<ProfileDraft | null>(savedProfile);
  return <EngineSetupContext value={{ savedProfile, draft, setDraft }}>{children}</EngineSetupContext>;
}

export function useEngineSetup(): EngineSetup<ProfileDraft | null> {
  const setup = use(EngineSetupContext);
  if (!setup) throw new Error('useEngineSetup was called outside an EngineSetupProvider');
  return setup;
}

/** For the screens that open only after an engine has been picked. */
export function useEngineDraft(): EngineSetup<ProfileDraft> {
  const { draft, ...setup } = useEngineSetup();
  if (!draft) throw new Error('useEngineDraft was called while draft is null');
  return { ...setup, draft };
}
