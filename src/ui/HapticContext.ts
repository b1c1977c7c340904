import { createContext } from 'react';

/** Plays the light haptic of steppers, sliders and saves. */
export const HapticContext = createContext<() => void>(() => undefined);
