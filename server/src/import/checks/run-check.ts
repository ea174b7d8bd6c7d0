import { sumOf } from '@autocross/rules/collections';
import type { Finding, FindingCode } from '../../sport/finding';
import type { ParsedClass, ParsedEntry } from '../../sport/parsed-event';
import type { Interview } from '../../sport/question';

/** What a check found in one entry that it could test. A null fault is a pass. */
export interface Tested {
  entry: ParsedEntry;
  fault: string | null;
}

export interface Check {
  code: FindingCode;
  test(parsed: ParsedClass): Tested[];
  /** Reads after "In 12 of 40 entries". */
  failure: string;
  remedy: string;
  /** Set where a club's own rules can make one whole class fail. */
  byFileOnly?: boolean;
}

export const AS_PRINTED = {
  answer: 'as-printed',
  label: 'The file is right: publish it as printed',
};

/** More faults than a club's misprints explain, in a whole file and in one class. */
const failsFile = (faults: number, tested: number): boolean =>
  faults >= 3 ? faults > tested * 0.15 : faults === 2 && tested === 2;
const failsClass = (faults: number, tested: number): boolean =>
  faults >= 4 && faults > tested * 0.4;

/** A check's findings. Where it fails widely, the file was probably misread, so it asks. */
export function runCheck(
  { code, test, failure, remedy, byFileOnly }: Check,
  classes: readonly ParsedClass[],
  interview: Interview,
): Finding[] {
  const outcomes = classes.map(parsed => {
    const tested = test(parsed);
    const findings = tested.flatMap(({ entry: { name, number }, fault }): Finding[] => {
      const message = `Class ${parsed.code}, ${name || `car ${number}`}: ${fault}.`;
      return fault === null ? [] : [{ code, classCode: parsed.code, name, message }];
    });
    return { findings, tested: tested.length, where: ` of class ${parsed.code}` };
  });
  const whole = {
    findings: outcomes.flatMap(({ findings }) => findings),
    tested: sumOf(outcomes, ({ tested }) => tested),
    where: '',
  };
  const failed = failsFile(whole.findings.length, whole.tested)
    ? whole
    : outcomes.find(({ findings, tested }) => !byFileOnly && failsClass(findings.length, tested));
  if (failed) {
    const samples = failed.findings.slice(0, 5).map(({ message }) => message);
    const count = `${failed.findings.length} of ${failed.tested} entries${failed.where}`;
    interview.ask({
      id: code,
      code,
      message: `In ${count}, ${failure}. ${samples[0]} ${remedy}`,
      samples,
      choices: [AS_PRINTED],
    });
  }
  return whole.findings;
}
