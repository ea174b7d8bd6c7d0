import { expect, test } from 'vitest';
import { formatMeasure, PRESSURE_SCALES, TEMP_SCALES } from './units';

test('stored psi and °F are shown in either unit', () => {
  expect(formatMeasure(32, PRESSURE_SCALES.psi)).toBe('32');
  expect(formatMeasure(32, PRESSURE_SCALES.bar)).toBe('2.21');
  expect(formatMeasure(98.6, TEMP_SCALES.C)).toBe('37');
  expect(formatMeasure(31.99, TEMP_SCALES.C)).toBe('0');
  expect(formatMeasure(-40, TEMP_SCALES.C)).toBe('-40');
});

test('what is typed in bar or °C reads back as typed', () => {
  for (let step = 0; step <= 600; step++) {
    const { bar } = PRESSURE_SCALES;
    expect(formatMeasure(bar.toStored(step / 100), bar)).toBe(String(step / 100));
    const celsius = (step - 100) / 10;
    expect(formatMeasure(TEMP_SCALES.C.toStored(celsius), TEMP_SCALES.C)).toBe(String(celsius));
  }
});
