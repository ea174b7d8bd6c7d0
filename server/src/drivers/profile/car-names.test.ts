import { expect, it } from 'vitest';
import { withCarsNamedAlike } from './car-names';

const carsAmong = names =>
  new Set(withCarsNamedAlike(names.map(car => ({ car }))).map(({ car }) => car));

it.each([
  ['1991 Chevrolet Camaro White', '91 Chevy Camaro', '1991 Chevy 1LE Camaro', '1991 Chev Camero'],
  ['2016 Mazda MX- 5 Miata', '2016 Mazda MX5', '2016 MAZDA Miata', 'Mazda Miata'],
  ['2000 Honda S 2000 Red', '00 Honda S2000', '2000 S2000'],
  ['2002 Subaru Impreza WRX', '2002 Subaru WRX Blue'],
  ['1977 VW Rabbit', '1977 Volkswagen Rabb', '1977 Volkswagen'],
  ['1979 Fiat X 1/9 Black', '1979 Fiat X1/9'],
])('takes %s and its other spellings as one car', (...names) => {
  expect(carsAmong(names).size).toBe(1);
});

it.each([
  ['1994 Mazda Miata', '1999 Mazda Miata', 'Miata'],
  ['1995 Dodge Neon', '1995 Plymouth Neon'],
  ['2016 BMW M3', '2016 BMW M4'],
  ['1965 Chevrolet Corvair', '1965 Chevrolet Corvette', '1965 Chevrolet'],
  ['1990 Porsche 911', '1990 Porsche 944'],
])('keeps %s apart from %s', (...names) => {
  expect(carsAmong(names).size).toBe(2);
});
