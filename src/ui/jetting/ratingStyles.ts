import type { Rating } from '../../domain/run';

export const RATING_STYLES = {
  lean: { label: 'Lean', tone: 'danger' },
  right: { label: 'Right', tone: 'success' },
  rich: { label: 'Rich', tone: 'info' },
} as const satisfies Record<Rating, unknown>;
