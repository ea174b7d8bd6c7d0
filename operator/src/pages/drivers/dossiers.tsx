import { counted } from '@autocross/rules/words';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import type { Dossier } from '../../api/types';

const FACTS: Record<string, (driver: Dossier) => string> = {
  Results: ({ resultCount, seasons }) => `${counted(resultCount, 'result')}, ${seasons}`,
  'Printed as': ({ printedNames }) => printedNames.join('; '),
  Region: ({ region }) => region,
  Towns: ({ towns }) => towns.join('; '),
  'Member numbers': ({ memberNumbers }) => memberNumbers.join('; '),
  'Latest car': ({ latestCar }) => latestCar,
};

/** The operator sees the printed name of a driver whom nobody else does. */
export function driverName({ hidden, name, printedNames }: Dossier): string {
  return hidden ? (printedNames[0] ?? name) : name;
}

export function DriverLink({ driver }: { driver: Dossier }): ReactNode {
  return (
    <>
      <Link href={`/drivers/${driver.id}`}>{driverName(driver)}</Link>{' '}
      {driver.hidden && <span className="tag">Hidden</span>}
    </>
  );
}

/** What the files say of each driver, side by side. */
export function Dossiers({
  drivers,
  unnamed,
}: {
  drivers: Dossier[];
  unnamed?: boolean;
}): ReactNode {
  return (
    <table className="dossiers">
      {!unnamed && (
        <thead>
          <tr>
            <td />
            {drivers.map(driver => (
              <th key={driver.id} scope="col">
                <DriverLink driver={driver} />
              </th>
            ))}
          </tr>
        </thead>
      )}
      <tbody>
        {Object.entries(FACTS)
          .filter(([, fact]) => drivers.some(fact))
          .map(([label, fact]) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              {drivers.map(driver => (
                <td key={driver.id}>{fact(driver) || '–'}</td>
              ))}
            </tr>
          ))}
      </tbody>
    </table>
  );
}
