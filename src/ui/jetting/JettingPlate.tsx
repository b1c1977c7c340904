import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { JetSetting } from '../../domain/jetting';
import { Column, Row } from '../Flex';
import { Numeral } from '../Numeral';
import { Plate } from '../Plate';
import { Text } from '../Text';
import { ChangePulse } from './ChangePulse';
import { NeedleDiagram } from './NeedleDiagram';

const MAX_MAIN_JET_SIZE = 132;
const MAIN_JET_WIDTH_EM = 1.5;
/** The margins, the clip and the needle. */
const RESERVED_WIDTH = 212;

/** The main jet and clip on the yellow plate, above `children`. */
export function JettingPlate({ mainJet, clip, children }: JetSetting & { children?: ReactNode }): ReactNode {
  const mainJetSize = Math.min(MAX_MAIN_JET_SIZE, (useWindowDimensions().width - RESERVED_WIDTH) / MAIN_JET_WIDTH_EM);
  return (
    <Plate>
      <Row align="stretch" justify="space-between" gap={0}>
        <Column justify="space-between" accessibilityLabel={`Main jet ${mainJet}`}>
          <Text variant="label" isCompact>
            Main jet
          </Text>
          <ChangePulse value={mainJet}>
            <Numeral size={mainJetSize} color="onAccent">
              {mainJet}
            </Numeral>
          </ChangePulse>
        </Column>
        <Row align="flex-start" gap={10}>
          <Column align="flex-end" gap={8} accessibilityLabel={`Clip ${clip} from the top`}>
            <Text variant="label" isCompact>
              Clip
            </Text>
            <Numeral size={72} color="onAccent">
              {clip}
            </Numeral>
            <Text variant="caption" isCompact>
              from top
            </Text>
          </Column>
          <NeedleDiagram clip={clip} height={134} />
        </Row>
      </Row>
      {children}
    </Plate>
  );
}
