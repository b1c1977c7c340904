import Slider from '@react-native-community/slider';
import { memo, type ReactNode, use, useRef } from 'react';

import type { Adjustments } from '../../domain/adjustments';
import { ADJUSTMENT_RANGE_PCT, clampToRange } from '../../domain/limits';
import { formatSignedPct } from '../../domain/numberFormat';
import { Column, Row } from '../Flex';
import { HapticContext } from '../HapticContext';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { MIN_TARGET_SIZE, useColors } from '../theme';

/** The slider's scale is the percentage of the unadjusted value, because the library treats a value of 0 as unset. */
const NEUTRAL_POSITION = 100;

const TEXTS_BY_NAME = {
  highAdjPct: { label: 'High', partName: 'main jet' },
  midAdjPct: { label: 'Mid', partName: 'clip' },
};

interface AdjustmentSliderProps {
  name: keyof Adjustments;
  valuePct: number;
  /** Called for each step of a drag. */
  onPreview: (adjustments: Adjustments) => void;
  /** Called on release, and for a change without a drag. */
  onCommit: (adjustments: Adjustments) => void;
}

function toAdjustmentPct(position: number): number {
  return clampToRange(Math.round(position) - NEUTRAL_POSITION, ADJUSTMENT_RANGE_PCT);
}

export const AdjustmentSlider = memo(function AdjustmentSlider({
  name,
  valuePct,
  onPreview,
  onCommit,
}: AdjustmentSliderProps): ReactNode {
  const colors = useColors();
  const playHaptic = use(HapticContext);
  const isDraggingRef = useRef(false);
  const { label, partName } = TEXTS_BY_NAME[name];
  const valueText = formatSignedPct(valuePct, 0);

  return (
    <Column gap={4}>
      <Row justify="space-between">
        <Text>
          {label} <Text color="textMuted">· {partName}</Text>
        </Text>
        <Text variant="heading">{valueText}</Text>
      </Row>
      <Stepper
        quantityName={`${label.toLowerCase()} adjustment`}
        value={valuePct}
        range={ADJUSTMENT_RANGE_PCT}
        onChange={(value) => onCommit({ [name]: value })}
      >
        <Slider
          aria-label={`${label} adjustment`}
          accessibilityLabel={`${label} adjustment`}
          accessibilityValue={{ text: valueText }}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = nativeEvent.actionName === 'increment' ? 1 : -1;
            onCommit({ [name]: clampToRange(valuePct + step, ADJUSTMENT_RANGE_PCT) });
          }}
          minimumValue={NEUTRAL_POSITION + ADJUSTMENT_RANGE_PCT.min}
          maximumValue={NEUTRAL_POSITION + ADJUSTMENT_RANGE_PCT.max}
          step={1}
          value={NEUTRAL_POSITION + valuePct}
          onSlidingStart={() => {
            isDraggingRef.current = true;
          }}
          onValueChange={(position) => {
            if (toAdjustmentPct(position) === valuePct) return;
            playHaptic();
            if (isDraggingRef.current) onPreview({ [name]: toAdjustmentPct(position) });
            else onCommit({ [name]: toAdjustmentPct(position) });
          }}
          onSlidingComplete={(position) => {
            isDraggingRef.current = false;
            onCommit({ [name]: toAdjustmentPct(position) });
          }}
          minimumTrackTintColor={colors.border}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.text}
          thumbSize={28}
          style={{ flex: 1, height: MIN_TARGET_SIZE }}
        />
      </Stepper>
    </Column>
  );
});
