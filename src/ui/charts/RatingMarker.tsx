import type { ReactNode } from 'react';
import { Circle, Polygon } from 'react-native-svg';

import type { Rating } from '../../domain/run';
import { RATING_STYLES } from '../jetting/ratingStyles';
import { useColors } from '../theme';

/** Each rating has its own shape, so that colour never carries the meaning alone. */
export function RatingMarker({ rating, x, y }: { rating: Rating | null; x: number; y: number }): ReactNode {
  const colors = useColors();
  if (rating === null)
    return <Circle cx={x} cy={y} r={3.5} fill={colors.surface} stroke={colors.textMuted} strokeWidth={1.5} />;

  const fill = colors[RATING_STYLES[rating].tone];
  if (rating === 'right') return <Circle cx={x} cy={y} r={5.5} fill={fill} stroke={colors.surface} />;
  const tipOffset = rating === 'lean' ? 6 : -6;
  return (
    <Polygon
      points={`${x - 7},${y - tipOffset} ${x + 7},${y - tipOffset} ${x},${y + tipOffset}`}
      fill={fill}
      stroke={colors.surface}
    />
  );
}
