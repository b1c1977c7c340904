import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg, Text as SvgText } from 'react-native-svg';

import {
  listNeedleLabels,
  listNeedleRectangles,
  NEEDLE_LABEL_FONT_SIZE,
  NEEDLE_TAPER_PATH,
  NEEDLE_VIEW_BOX,
} from '../../domain/needleGeometry';
import { type ColorName, useColors } from '../theme';
import { FONTS } from '../typography';

interface NeedleDiagramProps {
  clip: number;
  height: number;
  color?: ColorName;
}

/** Hidden from VoiceOver: the clip position is always beside it as text. */
export const NeedleDiagram = memo(function NeedleDiagram({
  clip,
  height,
  color = 'text',
}: NeedleDiagramProps): ReactNode {
  const fill = useColors()[color];
  return (
    <View aria-hidden>
      <Svg
        width={(height * NEEDLE_VIEW_BOX.width) / NEEDLE_VIEW_BOX.height}
        height={height}
        viewBox={`0 0 ${NEEDLE_VIEW_BOX.width} ${NEEDLE_VIEW_BOX.height}`}
      >
        {listNeedleRectangles(clip).map((rectangle, index) => (
          <Rect key={index} {...rectangle} fill={fill} />
        ))}
        <Path d={NEEDLE_TAPER_PATH} fill={fill} />
        {listNeedleLabels(clip).map(({ position, ...attributes }) => (
          <SvgText
            key={position}
            {...attributes}
            fill={fill}

            fontFamily={position === clip ? FONTS.semiBold : FONTS.regular}
            fontSize={NEEDLE_LABEL_FONT_SIZE}
            textAnchor="middle"
          >
            {position}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
});
