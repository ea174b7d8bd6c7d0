import { isNationalClass } from './class-codes';

/** Makes that are nobody's first name. */
const MAKE =
  /^(acura|audi|bmw|cadillac|chevrolet|chevy|corvette|datsun|dodge|fiat|ford|honda|hyundai|infiniti|lexus|lotus|mazda|miata|mitsubishi|nissan|pontiac|porsche|scion|subaru|tesla|toyota|volkswagen|volvo|vw)\b(?!,|$)/i;

export function looksLikeCar(text: string): boolean {
  return MAKE.test(text) || /^'?(19|20)?\d\d \p{L}{2}/u.test(text);
}

/** Not a number, a time, a class or a car, and with no car number, class or time left in it. */
export function looksLikeName(text: string): boolean {
  return (
    /\p{L}/u.test(text) &&
    !/^\d|#\d|\d[.,]\d|\S \S+ \d+$/.test(text) &&
    !looksLikeCar(text) &&
    !isNationalClass(/\p{Ll} ([A-Z]{2,4})$/u.exec(text)?.[1] ?? '') &&
    !(text.length < 6 && text.length > 1 && isNationalClass(text))
  );
}
