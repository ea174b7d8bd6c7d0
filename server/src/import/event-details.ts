import { seasonOf } from '@autocross/rules/event';
import type { EventDetails } from '../sport/event';
import { dateInFileName, nameInFileName } from './file-name';
import { type GivenDetails, soundsLikePractice, withGiven } from '../sport/given-details';
import type { ParsedEvent } from '../sport/parsed-event';
import { FileRefusal } from '../sport/refusal';

/** A printed year gives way only when both the file's stamp and its name speak against it. */
export function dateOfFile({ date, dateIfSlipped }: ParsedEvent, fileName: string): string | null {
  const filed = dateInFileName(fileName);
  const slipped = dateIfSlipped && filed && seasonOf(filed) === seasonOf(dateIfSlipped);
  return slipped ? dateIfSlipped : (date ?? filed);
}

/** The operator's word comes first, then the file's, then what is known already or the file's name. */
export function eventDetails(
  parsed: ParsedEvent,
  fileName: string,
  given: GivenDetails,
  known?: EventDetails,
): EventDetails {
  const date = dateOfFile(parsed, fileName) ?? known?.date ?? given.date;
  if (!date) throw new FileRefusal('The file has no date.');
  const name = parsed.name ?? known?.name ?? nameInFileName(fileName);
  return withGiven(
    {
      name,
      date,
      endDate: parsed.endDate && parsed.endDate > date ? parsed.endDate : date,
      locationName: parsed.locationName ?? known?.locationName ?? '',
      region: parsed.region ?? known?.region ?? '',
      level: parsed.level ?? known?.level ?? 'local',
      rated: !soundsLikePractice(given.name ?? name),
      status: parsed.status,
    },
    given,
  );
}
