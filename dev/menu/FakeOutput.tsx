import { Fragment, type ReactNode } from 'react';

import type { GlancePayload } from '../../src/contracts/glancePayload';
import { joinDetails } from '../../src/domain/numberFormat';
import { formatClockTime } from '../../src/domain/time';
import type { LocalNotification } from '../../src/services/notifications/Notifications';
import { SectionLabel } from '../../src/ui/SectionLabel';
import { Text } from '../../src/ui/Text';
import type { FakeServices } from '../fakes/createFakeServices';

function describeNotification({ fireAtMs, title, body }: LocalNotification): string {
  return joinDetails([formatClockTime(fireAtMs), title, body]);
}

function describePayload({ kartName, mainJet, clip, nextChange, staleAtMs }: GlancePayload): string {
  return mainJet === ''
    ? 'Empty state'
    : joinDetails([kartName, mainJet, `clip ${clip}`, nextChange, `stale at ${formatClockTime(staleAtMs)}`]);
}

/** What the app has handed to the surfaces that exist only on a phone. */
export function FakeOutput({ fakes }: { fakes: FakeServices }): ReactNode {
  const linesBySurface = {
    'Delivered notifications': fakes.notifications.listDelivered().map(describeNotification),
    'Pending notifications': fakes.notifications.listPending().map(describeNotification),
    'Live Activity': fakes.liveActivities.listRunning().map(({ payload }) => describePayload(payload)),
    'Widget and watch timeline': fakes.widgets.timeline.map(
      ({ timeMs, payload }) => `${formatClockTime(timeMs)} · ${describePayload(payload)}`,
    ),
  };
  return Object.entries(linesBySurface).map(([surface, lines]) => (
    <Fragment key={surface}>
      <SectionLabel>{surface}</SectionLabel>
      <Text variant="caption">{lines.join('\n') || 'None'}</Text>
    </Fragment>
  ));
}
