import { classCodeOf, isNationalClass, plainClassCode } from '../../../sport/class-codes';
import { LIMITS } from '../../../sport/limits';
import { printable } from '../../../sport/printable';
import { TIME_ONLY } from './shapes';

/** AXti.me puts `INVALID:` before a class that is not in its list. A heading may count its class. */
export function cleaned(text: string): string {
  const bare = printable(text.replace(/^invalid:(undefined)?/i, ''))
    .replace(/[ ,:(–-]*\b((total )?entries:? ?\d|\d+ (drivers?|entries|entry|cars?)\b).*$/i, '')
    .replace(/ [-–(]? ?((pax|index):? )?0?\.\d{3}\)?$/i, '')
    .replace(/^[-=*# ]+|[-=*: ]+$/g, '')
    .replace(/^((results|standings) (for|of) )?class:? (?=\S)/i, '');
  return printable(bare, LIMITS.codeLength);
}

/** From a code ("cam-c"), a name ("A Street", "Novice Class") or both ("AS A Street"). */
export function codeOf(text: string): string {
  const whole = cleaned(text);
  if (TIME_ONLY.test(whole) && !/^(fun|exh)/i.test(whole)) return 'TO';
  const [first = ''] = whole.split(/ [-–] |: | \(/);
  const [, bracketed = ''] = /\((\S+)\)$/.exec(whole) ?? [];
  const [word = '', ...name] = first.split(' ');
  if (isNationalClass(word) && classCodeOf(name.join(' ')) === plainClassCode(word))
    return plainClassCode(word);
  const code = isNationalClass(bracketed) ? bracketed : first.replace(/ class(es)?$/i, '');
  return code.includes(' ') && !isNationalClass(code) ? classCodeOf(code) : plainClassCode(code);
}

/** What a class's text says beyond its code. */
export function nameOf(text: string): string | null {
  const whole = cleaned(text);
  return /\s/.test(whole) ? whole.replace(/^\S+(?: [-–]|:) '?(.*?)'?$/, '$1') : null;
}
