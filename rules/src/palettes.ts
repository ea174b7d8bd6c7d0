// The colours of the app and of the operator's pages.

const light = {
  brand: '#C2410C',
  brandDeep: '#8A2D07',
  onBrand: '#FFFFFF',
  accent: '#B93C0A',
  ground: '#F4F3F2',
  surface: '#FFFFFF',
  pressed: '#EFECEA',
  hairline: '#E2DFDC',
  outline: '#8C857F',
  text: '#1A1715',
  quiet: '#625C57',
  link: '#2353BF',
  tint: '#FFF3E8',
  rise: '#17703A',
  fall: '#B91C1C',
  trophy: '#8F6400',
  danger: '#B91C1C',
  scrim: 'rgba(18, 17, 16, 0.55)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  brand: '#B03A0A',
  brandDeep: '#752506',
  onBrand: '#FFFFFF',
  accent: '#FB923C',
  ground: '#121110',
  surface: '#1E1C1B',
  pressed: '#2B2826',
  hairline: '#373331',
  outline: '#7D766F',
  text: '#F5F3F1',
  quiet: '#ABA49E',
  link: '#8DB0FF',
  tint: '#33210F',
  rise: '#5FD38A',
  fall: '#FF8A80',
  trophy: '#F2C14E',
  danger: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };
