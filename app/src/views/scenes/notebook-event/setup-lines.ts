import { CORNERS, type Corners, type RunDetails } from '@autocross/rules/notebook';
import { formatMeasure, type Scale, type Scales } from '@autocross/rules/units';
import { i18n } from '~/lib/i18n';

/** "32 / 32 / 30 / –", front first and left first. Empty if none is filled in. */
function joined(values: string[]): string {
  return values.some(Boolean) ? values.map(value => value || '–').join(' / ') : '';
}

function withUnit(values: (number | null)[], scale: Scale): string {
  const text = joined(values.map(value => (value === null ? '' : formatMeasure(value, scale))));
  return text && `${text} ${scale.symbol}`;
}

const listed = (corners: Corners<number | null>): (number | null)[] =>
  CORNERS.map(at => corners[at]);

/** What was filled in of a run's setup and weather, in the driver's units. */
export function setupLines(run: RunDetails, { pressure, temperature }: Scales): string[] {
  const values = {
    cold: withUnit(listed(run.pressuresCold), pressure),
    hot: withUnit(listed(run.pressuresHot), pressure),
    track: withUnit([run.trackTemp], temperature),
    ambient: withUnit([run.ambientTemp], temperature),
    swaybars: joined([run.swayFront, run.swayRear]),
    shocks: joined(listed(run.shocks).map(clicks => String(clicks ?? ''))),
  };
  const line = (...names: (keyof typeof values)[]): string =>
    names
      .filter(name => values[name])
      .map(name => i18n.t(`notebook.setup.${name}`, { value: values[name] }))
      .join(' · ');
  return [
    line('cold'),
    line('hot'),
    line('track', 'ambient'),
    line('swaybars'),
    line('shocks'),
  ].filter(Boolean);
}
