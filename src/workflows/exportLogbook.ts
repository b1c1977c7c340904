import { format } from 'date-fns/format';

import type { WorkflowContext } from './WorkflowContext';
import { findTrack } from '../catalog/tracks';
import { formatRunsCsv } from '../contracts/runsCsv';
import type { Run } from '../domain/run';

export async function exportLogbook({ services, stores }: WorkflowContext, runs: readonly Run[]): Promise<void> {
  const csvText = formatRunsCsv(runs, {
    units: stores.settings.getState(),
    decimalSeparator: services.region.decimalSeparator,
    getTrackName: (trackId) => findTrack(trackId)?.name ?? null,
  });
  await services.sharing.shareCsv(`pitjet-logbook-${format(services.clock.getNowMs(), 'yyyy-MM-dd')}.csv`, csvText);
}
