import type { WorkflowContext } from './WorkflowContext';
import type { Calculation } from '../domain/calculation';
import type { JetSetting } from '../domain/jetting';
import { createRun, type Run } from '../domain/run';

/** Adds a run to the logbook at once. The write follows, and `Persistence` reports a failure. */
export function saveRun(
  { services, stores }: WorkflowContext,
  calculation: Calculation,
  fitted: JetSetting | null,
): Run {
  const run: Run = {
    ...createRun(calculation, services.ids.createId(), services.clock.getNowMs()),
    fittedMainJet: fitted?.mainJet ?? null,
    fittedClip: fitted?.clip ?? null,
  };
  void stores.runs.addRecord(run);
  return run;
}
