import { parseDecimal } from '@autocross/rules/decimal';
import {
  type Corners,
  eachCorner,
  MAX_LENGTHS,
  RANGES,
  type Range,
  type RunDetails,
  runDetailsSchema,
} from '@autocross/rules/notebook';
import { parseTime, toSeconds } from '@autocross/rules/time';
import { formatMeasure, type Scale, type Scales } from '@autocross/rules/units';
import type { Resolver } from 'react-hook-form';
import { formatSeconds } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import { coneLimits, rawTimeLimits } from '~/lib/typed-run';
import { checkedBy, textFault } from './form-errors';

type Typed<T> = T extends boolean ? boolean : T extends object ? Corners<string> : string;

/** A run as it is typed, in the driver's units. */
export type RunForm = { [Field in keyof RunDetails]: Typed<RunDetails[Field]> };

export function runToForm(run: RunDetails, { pressure, temperature }: Scales): RunForm {
  const measure = (value: number | null, scale: Scale): string =>
    value === null ? '' : formatMeasure(value, scale);
  return {
    runNumber: String(run.runNumber),
    rawTime: run.rawTime === null ? '' : formatSeconds(run.rawTime),
    cones: run.cones === 0 ? '' : String(run.cones),
    dnf: run.dnf,
    pressuresCold: eachCorner(corner => measure(run.pressuresCold[corner], pressure)),
    pressuresHot: eachCorner(corner => measure(run.pressuresHot[corner], pressure)),
    trackTemp: measure(run.trackTemp, temperature),
    ambientTemp: measure(run.ambientTemp, temperature),
    swayFront: run.swayFront,
    swayRear: run.swayRear,
    shocks: eachCorner(corner => String(run.shocks[corner] ?? '')),
    notes: run.notes,
  };
}

/** Text that is no number becomes NaN, which the schema refuses. */
function numberFrom(text: string, parse = parseDecimal): number | null {
  return text.trim() === '' ? null : (parse(text) ?? NaN);
}

function measureFrom(text: string, scale: Scale): number | null {
  const shown = numberFrom(text);
  return shown === null ? null : Math.round(scale.toStored(shown) * 1e4) / 1e4;
}

/**
 * `stored` with what the driver changed since the form was `opened` on it. An untouched field keeps
 * its stored value: 32 psi shown as 2.21 bar is still 32.
 */
function formToRun(
  form: RunForm,
  opened: RunForm,
  stored: RunDetails,
  { pressure, temperature }: Scales,
): RunDetails {
  function field<Name extends keyof RunForm>(
    name: Name,
    read: (typed: RunForm[Name]) => RunDetails[Name],
  ): RunDetails[Name] {
    return form[name] === opened[name] ? stored[name] : read(form[name]);
  }
  const corners = (
    name: 'pressuresCold' | 'pressuresHot' | 'shocks',
    read: (text: string) => number | null,
  ): Corners<number | null> =>
    eachCorner(at =>
      form[name][at] === opened[name][at] ? stored[name][at] : read(form[name][at]),
    );

  return {
    runNumber: field('runNumber', text => numberFrom(text) ?? NaN),
    rawTime: field('rawTime', text => toSeconds(numberFrom(text, parseTime))),
    cones: field('cones', text => numberFrom(text) ?? 0),
    dnf: field('dnf', dnf => dnf),
    pressuresCold: corners('pressuresCold', text => measureFrom(text, pressure)),
    pressuresHot: corners('pressuresHot', text => measureFrom(text, pressure)),
    trackTemp: field('trackTemp', text => measureFrom(text, temperature)),
    ambientTemp: field('ambientTemp', text => measureFrom(text, temperature)),
    swayFront: field('swayFront', text => text.trim()),
    swayRear: field('swayRear', text => text.trim()),
    shocks: corners('shocks', numberFrom),
    notes: field('notes', text => text),
  };
}

function limitsOf(name: keyof RunDetails, code: string, scales: Scales): string {
  const measure = ({ min, max }: Range, scale: Scale): string =>
    i18n.t('notebook.invalid.measure', {
      min: formatMeasure(min, scale),
      max: formatMeasure(max, scale),
      unit: scale.symbol,
    });
  switch (name) {
    case 'rawTime':
      return rawTimeLimits();
    case 'cones':
      return coneLimits();
    case 'runNumber':
      return i18n.t('notebook.invalid.whole', RANGES.runNumber);
    case 'shocks':
      return i18n.t('notebook.invalid.whole', RANGES.clicks);
    case 'pressuresCold':
    case 'pressuresHot':
      return measure(RANGES.psi, scales.pressure);
    case 'trackTemp':
    case 'ambientTemp':
      return measure(RANGES.fahrenheit, scales.temperature);
    default:
      return textFault(code, name === 'notes' ? MAX_LENGTHS.notes : MAX_LENGTHS.swaybar);
  }
}

/** `takenNumbers` are those of the event's other runs. */
export function runResolver(
  opened: RunForm,
  stored: RunDetails,
  scales: Scales,
  takenNumbers: readonly number[],
): Resolver<RunForm, unknown, RunDetails> {
  const runNumber = runDetailsSchema.shape.runNumber.refine(n => !takenNumbers.includes(n));
  const schema = runDetailsSchema.extend({ runNumber });
  return form => {
    const run = formToRun(form, opened, stored, scales);
    return checkedBy(schema, run, (name, code) =>
      name === 'runNumber' && code === 'custom'
        ? i18n.t('notebook.invalid.taken', { number: run.runNumber })
        : limitsOf(name, code, scales),
    );
  };
}
