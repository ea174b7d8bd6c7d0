import { printable } from '../../../sport/printable';
import { FileRefusal } from '../../../sport/refusal';

export function parseJson(source: string): unknown {
  try {
    return JSON.parse(source);
  } catch (error) {
    throw new FileRefusal(`The file is not valid JSON: ${printable((error as Error).message)}.`);
  }
}
