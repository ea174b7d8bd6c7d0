export const PRESSURE_UNITS = ['psi', 'bar'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

export const TEMP_UNITS = ['F', 'C'] as const;
export type TempUnit = (typeof TEMP_UNITS)[number];

/** How a value that is stored in psi or °F is shown and typed in one unit. */
export interface Scale {
  symbol: string;
  decimals: number;
  fromStored: (stored: number) => number;
  toStored: (shown: number) => number;
}

export interface Scales {
  pressure: Scale;
  temperature: Scale;
}

const PSI_PER_BAR = 14.503773773;
const same = (value: number): number => value;

export const PRESSURE_SCALES: Record<PressureUnit, Scale> = {
  psi: { symbol: 'psi', decimals: 2, fromStored: same, toStored: same },
  bar: {
    symbol: 'bar',
    decimals: 2,
    fromStored: psi => psi / PSI_PER_BAR,
    toStored: bar => bar * PSI_PER_BAR,
  },
};

export const TEMP_SCALES: Record<TempUnit, Scale> = {
  F: { symbol: '°F', decimals: 1, fromStored: same, toStored: same },
  C: {
    symbol: '°C',
    decimals: 1,
    fromStored: fahrenheit => ((fahrenheit - 32) * 5) / 9,
    toStored: celsius => (celsius * 9) / 5 + 32,
  },
};

/** Without its unit or trailing zeros: 32 psi is "32", and "2.21" in bar. */
export function formatMeasure(stored: number, scale: Scale): string {
  return String(Number(scale.fromStored(stored).toFixed(scale.decimals)));
}
