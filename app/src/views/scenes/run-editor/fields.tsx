import { type Corner, MAX_LENGTHS, type RunDetails } from '@autocross/rules/notebook';
import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCount } from '~/lib/format';
import type { RunForm } from '~/lib/notebook/run-form';
import { Card } from '~/views/components/card';
import { CheckField } from '~/views/components/check-field';
import { Field } from '~/views/components/field';
import { FieldRow } from '~/views/components/field-row';
import { FormField } from '~/views/components/text-field';

interface Props {
  control: Control<RunForm, unknown, RunDetails>;
}

export function TimeFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padded>
      <FieldRow>
        <FormField control={control} name="rawTime" label={t('tools.rawTime')} keypad="decimal" />
        <FormField
          control={control}
          name="cones"
          label={t('tools.cones')}
          keypad="whole"
          placeholder="0"
        />
      </FieldRow>
      <FieldRow>
        <FormField
          control={control}
          name="runNumber"
          label={t('notebook.form.runNumber')}
          keypad="whole"
        />
        <Controller
          control={control}
          name="dnf"
          render={({ field: { value, onChange } }) => (
            <Field label={t('notebook.form.outcome')}>
              <CheckField label={t('notebook.form.dnf')} value={value} onChange={onChange} />
            </Field>
          )}
        />
      </FieldRow>
    </Card>
  );
}

const AXLES: Corner[][] = [
  ['fl', 'fr'],
  ['rl', 'rr'],
];

interface CornerProps extends Props {
  name: 'pressuresCold' | 'pressuresHot' | 'shocks';
  unit?: string;
}

/** Laid out as the car stands, nose up. */
export function CornerFields({ control, name, unit = '' }: CornerProps): ReactElement {
  const { t } = useTranslation();
  const group = t(`notebook.form.${name}`, { unit });
  return (
    <Card padded title={group}>
      {AXLES.map(axle => (
        <FieldRow key={axle[0]}>
          {axle.map(at => (
            <FormField
              key={at}
              control={control}
              name={`${name}.${at}`}
              label={t(`notebook.form.${at}`)}
              spokenLabel={t('notebook.form.corner', { group, corner: t(`notebook.form.${at}`) })}
              keypad={name === 'shocks' ? 'whole' : 'decimal'}
            />
          ))}
        </FieldRow>
      ))}
    </Card>
  );
}

export function TemperatureFields({ control, unit }: Props & { unit: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padded title={t('notebook.form.temperatures')}>
      <FieldRow>
        {(['trackTemp', 'ambientTemp'] as const).map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`notebook.form.${name}`, { unit })}
            keypad="signed"
          />
        ))}
      </FieldRow>
    </Card>
  );
}

export function SwaybarFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padded title={t('notebook.form.swaybars')}>
      <FieldRow>
        {(['swayFront', 'swayRear'] as const).map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`notebook.form.${name}`)}
            returnKeyType="done"
          />
        ))}
      </FieldRow>
    </Card>
  );
}

/** The length is checked and not capped, so that pasted text is never cut short unseen. */
export function NotesField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'notes' });
  const lengths = { length: formatCount(length), max: formatCount(MAX_LENGTHS.notes) };
  return (
    <Card padded>
      <FormField
        multiline
        control={control}
        name="notes"
        label={t('notebook.form.notes')}
        hint={t('notebook.form.notesLength', lengths)}
      />
    </Card>
  );
}
