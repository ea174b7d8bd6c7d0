import { PRESSURE_SCALES, PRESSURE_UNITS, TEMP_SCALES, TEMP_UNITS } from '@autocross/rules/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetUnits } from '~/hooks/use-account';
import { useOnline } from '~/hooks/use-online';
import type { User } from '~/store/session';
import { Card } from '~/views/components/card';
import { InlineError } from '~/views/components/inline-error';
import { Row } from '~/views/components/row';
import { Segments } from '~/views/components/segments';

const pressures = PRESSURE_UNITS.map(value => ({ value, label: PRESSURE_SCALES[value].symbol }));
const temperatures = TEMP_UNITS.map(value => ({ value, label: TEMP_SCALES[value].symbol }));

export function UnitsCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const offline = !useOnline();
  const save = useSetUnits();
  // A choice shows at once, and goes back if the server does not take it.
  const { pressureUnit, tempUnit } = { ...user, ...(save.isPending && save.variables) };

  return (
    <Card title={t('account.units')}>
      <Row
        title={t('account.pressure')}
        value={
          <Segments
            label={t('account.pressure')}
            options={pressures}
            value={pressureUnit}
            disabled={offline}
            onChange={unit => save.mutate({ pressureUnit: unit })}
          />
        }
      />
      <Row
        title={t('account.temperature')}
        value={
          <Segments
            label={t('account.temperature')}
            options={temperatures}
            value={tempUnit}
            disabled={offline}
            onChange={unit => save.mutate({ tempUnit: unit })}
          />
        }
      />
      {save.error && <Row title={<InlineError error={save.error} />} />}
    </Card>
  );
}
