import { isRunEntry, type NotebookRecord } from '@autocross/rules/notebook';
import { saysTheSame, typedFields } from './changed-fields';
import type { Entries, Entry, Offer } from './entries';

/** The entry, offering back these fields of a version that lost. */
export function offering(entry: Entry, record: NotebookRecord, fields: string[]): Entry {
  const offers = entry.offers ?? [];
  const isOffered = offers.some(
    offer => saysTheSame(record, offer.record) && fields.every(path => offer.fields.includes(path)),
  );
  if (record.deleted || fields.length === 0 || isOffered) return entry;
  return { ...entry, offers: [...offers, { record, fields }] };
}

export function withOffers({ offers: _held, ...entry }: Entry, offers: Offer[] = []): Entry {
  return offers.length > 0 ? { ...entry, offers } : entry;
}

/** A pending version lost, so its entry offers back whatever was typed on this phone. */
export function offeringOwn(entry: Entry, { record, base, replaced = [] }: Entry): Entry {
  // Bringing a deleted entry back counts as typing all of it.
  const typed = [base, ...replaced].flatMap(before =>
    typedFields(record, before?.deleted ? undefined : before),
  );
  return offering(entry, record, [...new Set(typed)]);
}

function eventOf(entries: Entries, { record }: Entry): Entry | undefined {
  return entries.get(isRunEntry(record) ? record.notebookEventId : record.id);
}

/** Whether the entry, or its event, is deleted. */
function isGone(entries: Entries, entry: Entry): boolean {
  return entry.record.deleted || (eventOf(entries, entry)?.record.deleted ?? true);
}

/** Nothing has lost until the server has judged the entry, and any deletion of its event. */
export function isJudged(entries: Entries, entry: Entry): boolean {
  const event = eventOf(entries, entry);
  return !entry.pendingSync && !(event?.pendingSync && event.record.deleted);
}

/** The offer's fields that the notebook does not show as they were typed. */
export function missingFields(entries: Entries, entry: Entry, offer: Offer): string[] {
  if (isGone(entries, entry)) return typedFields(offer.record, undefined);
  return typedFields(offer.record, entry.record).filter(path => offer.fields.includes(path));
}

export interface OpenOffer {
  offer: Offer;
  /** The paths that restoring it would change. */
  fields: string[];
  /** What stands in its place. Nothing, if that is deleted. */
  standing: NotebookRecord | undefined;
  event: NotebookRecord | undefined;
}

/** What waits for the driver to restore or discard it. */
export function openOffers(entries: Entries): OpenOffer[] {
  return [...entries.values()]
    .filter(entry => entry.offers && isJudged(entries, entry))
    .flatMap(entry =>
      entry.offers!.map(offer => ({
        offer,
        fields: missingFields(entries, entry, offer),
        standing: isGone(entries, entry) ? undefined : entry.record,
        event: eventOf(entries, entry)?.record,
      })),
    )
    .filter(({ fields }) => fields.length > 0);
}
