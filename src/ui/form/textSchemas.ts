import { object, type ObjectSchema, string, type StringSchema } from 'yup';

import { PRESSURE_KINDS } from '../../domain/air';
import { type AirFieldName, type AirInput, parseAirFields } from '../../domain/airInput';
import { type NumberField, parseField } from '../../domain/numberField';
import type { UnitPreferences } from '../../domain/units';

/** `getError` receives the field's text and all values of its form. */
export function createTextSchema<Values>(
  getError: (text: string, values: Values) => string | undefined,
): StringSchema<string> {
  return string()
    .defined()
    .test('valid-text', (text, context) => {
      const message = getError(text, context.parent as Values);
      return message === undefined || context.createError({ message });
    });
}

export function createNumberTextSchema(field: NumberField): StringSchema<string> {
  return createTextSchema((text) => parseField(text, field).error);
}

export function createAirInputSchema(units: UnitPreferences): ObjectSchema<AirInput> {
  const createFieldSchema = (name: AirFieldName): StringSchema<string> =>
    createTextSchema((_text, input: AirInput) => parseAirFields(input, units)[name].error);
  return object({
    tempC: createFieldSchema('tempC'),
    rhPct: createFieldSchema('rhPct'),
    pressureHpa: createFieldSchema('pressureHpa'),
    altitudeM: createFieldSchema('altitudeM'),
    pressureKind: string().required().oneOf(PRESSURE_KINDS),
  });
}
