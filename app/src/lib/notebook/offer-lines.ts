import { isRunEntry, type NotebookRecord } from '@autocross/rules/notebook';
import type { Scales } from '@autocross/rules/units';
import { get } from 'react-hook-form';
import { formatDate } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import type { OpenOffer } from './offers';
import { runToForm } from './run-form';

/** A field's label as its editor has it. */
function labelOf(path: string, { pressure, temperature }: Scales): string {
  const [name, corner] = path.split('.') as [string, string?];
  const unit = (name.startsWith('pressures') ? pressure : temperature).symbol;
  const keys = [`notebook.form.${name}`, `notebook.event.${name}`, `tools.${name}`];
  const group = i18n.t(keys, { unit, defaultValue: i18n.t('notebook.event.linked') });
  if (!corner) return group;
  const at = i18n.t(`notebook.form.${corner}`, { defaultValue: corner });
  return i18n.t('notebook.form.corner', { group, corner: at });
}

function valueOf(record: NotebookRecord, path: string, scales: Scales): string {
  const value: unknown = get(isRunEntry(record) ? runToForm(record, scales) : record, path);
  if (path === 'date') return formatDate(value as string);
  if (path === 'dnf' || path === 'eventId')
    return i18n.t(`notebook.offers.${value ? 'yes' : 'no'}`);
  return (value as string) || i18n.t('notebook.offers.empty');
}

/** "Notes: Loose on exit (now Pushes)" for each field that restoring would change. */
export function offerLines({ offer, fields, standing }: OpenOffer, scales: Scales): string[] {
  return fields
    .filter(path => standing || path !== 'runNumber')
    .map(path =>
      i18n.t(standing ? 'notebook.offers.replacedField' : 'notebook.offers.field', {
        label: labelOf(path, scales),
        value: valueOf(offer.record, path, scales),
        now: standing && valueOf(standing, path, scales),
      }),
    );
}
