import { startOfDay } from 'date-fns/startOfDay';

import type { Run } from '../../domain/run';

export interface LogbookItem {
  run: Run;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** Marks the groups of consecutive runs with the same local day and track. `runs` are newest first. */
export function groupRuns(runs: readonly Run[]): LogbookItem[] {
  const items: LogbookItem[] = [];
  let dayStartMs = Infinity;
  for (const run of runs) {
    const previous = items.at(-1);
    const isEarlierDay = Date.parse(run.createdAt) < dayStartMs;
    if (isEarlierDay) dayStartMs = startOfDay(run.createdAt).getTime();

    const isFirstInGroup = isEarlierDay || run.conditions.trackId !== previous?.run.conditions.trackId;
    if (previous) previous.isLastInGroup = isFirstInGroup;
    items.push({ run, isFirstInGroup, isLastInGroup: true });
  }
  return items;
}
