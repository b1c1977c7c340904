import { useState } from 'react';

import { formatLapTime, parseLapTime } from '../../domain/lapTime';
import { LAP_COUNT_RANGE, RPM_RANGE } from '../../domain/limits';
import { parseNotes } from '../../domain/notes';
import {
  defineIntegerField,
  type FieldResult,
  formatFieldText,
  type NumberField,
  parseOptionalField,
} from '../../domain/numberField';
import { formatGrouped } from '../../domain/numberFormat';
import type { Run } from '../../domain/run';
import { defineUnit } from '../../domain/units';

export type RunTextName = 'laps' | 'bestLapMs' | 'maxRpm' | 'notes';

const LAPS_FIELD = defineIntegerField('Laps', LAP_COUNT_RANGE);
const RPM_FIELD: NumberField = {
  ...defineIntegerField('Max RPM', RPM_RANGE),
  unit: defineUnit('', 0, { separatorRule: 'grouping', formatValue: formatGrouped }),
};

const PARSERS: { [Name in RunTextName]: (text: string) => FieldResult<Run[Name]> } = {
  laps: (text) => parseOptionalField(text, LAPS_FIELD),
  bestLapMs: parseLapTime,
  maxRpm: (text) => parseOptionalField(text, RPM_FIELD),
  notes: parseNotes,
};

interface TextEdit {
  text: string;
  error: string | undefined;
  /** The run's value before the user began to type in this field. */
  originalValue: Run[RunTextName];
}

export interface RunTexts {
  getText: (name: RunTextName) => string;
  getError: (name: RunTextName) => string | undefined;
  setText: (name: RunTextName, text: string) => void;
  firstError: string | undefined;
}

/** The typed fields of `run`. Valid text is saved at once; fields that were not typed in follow the stored run. */
export function useRunTexts(run: Run, onChange: (changes: Partial<Run>) => void): RunTexts {
  const [edits, setEdits] = useState<Partial<Record<RunTextName, TextEdit>>>({});
  const storedTexts: Record<RunTextName, string> = {
    laps: formatFieldText(run.laps, LAPS_FIELD),
    bestLapMs: run.bestLapMs === null ? '' : formatLapTime(run.bestLapMs),
    maxRpm: formatFieldText(run.maxRpm, RPM_FIELD),
    notes: run.notes,
  };

  function setText(name: RunTextName, text: string): void {
    const { value, error } = PARSERS[name](text);
    const { originalValue } = edits[name] ?? { originalValue: run[name] };
    setEdits({ ...edits, [name]: { text, error, originalValue } });
    if (error === undefined) onChange({ [name]: value });
    // A valid prefix of a mistyped number, such as 15820 of 158200, must not stay in the logbook.
    else if (name !== 'notes' && run[name] !== originalValue) onChange({ [name]: originalValue });
  }

  return {
    getText: (name) => edits[name]?.text ?? storedTexts[name],
    getError: (name) => edits[name]?.error,
    setText,
    firstError: Object.values(edits).find(({ error }) => error !== undefined)?.error,
  };
}
