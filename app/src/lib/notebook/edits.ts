import {
  isRunEntry,
  type NotebookEvent,
  type NotebookRecord,
  type RunEntry,
} from '@autocross/rules/notebook';
import { canonical, stampAfter } from '@autocross/rules/notebook-merge';
import { saysTheSame, typedFields, withFields } from './changed-fields';
import { type Changes, type Entries, type Offer, queuedOver, runsOf, withChanges } from './entries';
import { offering, withOffers } from './offers';

/** A record from an editor. `updatedAt` is that of the version it was opened on, if any. */
type Edited<T> = Omit<T, 'updatedAt' | 'deleted'> & { updatedAt?: string };

/** What the driver did, as changes to the entries at the phone's time. */
export type Edit = (entries: Entries, nowMs: number) => Changes;

function inTurn(...edits: Edit[]): Edit {
  return (entries, nowMs) =>
    edits.reduce<Changes>(
      (changes, edit) => new Map([...changes, ...edit(withChanges(entries, changes), nowMs)]),
      new Map(),
    );
}

/**
 * Lays what changed since `opened` over the version now held, which may have come since. A value
 * of that version which is typed over unseen is offered back. With no change, nothing is stamped.
 */
function save(edited: Edited<NotebookEvent> | Edited<RunEntry>, opened?: NotebookRecord): Edit {
  return (entries, nowMs) => {
    const held = entries.get(edited.id);
    const from = edited.updatedAt ? { updatedAt: edited.updatedAt } : undefined;
    const updatedAt = stampAfter([from, held?.record], nowMs);
    const whole = { ...edited, updatedAt, deleted: false };
    if (!held || held.record.deleted) return new Map([[whole.id, queuedOver(held, whole)]]);

    const seen = opened ?? held.record;
    const typed = typedFields(whole, seen);
    const record = { ...withFields(held.record, whole, typed), updatedAt };
    if (saysTheSame(record, held.record)) return new Map();
    const unseen = typedFields(held.record, seen).filter(path => typed.includes(path));
    return new Map([[record.id, offering(queuedOver(held, record), held.record, unseen)]]);
  };
}

export const saveEvent: (event: Edited<NotebookEvent>, opened?: NotebookEvent) => Edit = save;

/** If another phone deleted the event while the editor was open, saving brings it back. */
export function saveRun(run: Edited<RunEntry>, event: NotebookEvent, opened?: RunEntry): Edit {
  return inTurn(save(event, event), save(run, opened));
}

/** An event's runs stay here, out of sight, until the server has deleted them with it. */
export function deleteRecord(id: string): Edit {
  return (entries, nowMs) => {
    const held = entries.get(id);
    if (!held) return new Map();
    const records = [held, ...runsOf(entries, id)].map(entry => entry.record);
    const updatedAt = stampAfter(records, nowMs);
    return new Map([[id, queuedOver(held, { ...held.record, updatedAt, deleted: true })]]);
  };
}

export function discardOffer({ record }: Offer): Edit {
  return entries => {
    const held = entries.get(record.id);
    if (!held) return new Map();
    const others = held.offers?.filter(offer => canonical(offer.record) !== canonical(record));
    return new Map([[record.id, withOffers(held, others)]]);
  };
}

/** Only the offered fields change. What is deleted comes back whole, and brings its event. */
export function restoreOffer(offer: Offer): Edit {
  const restore: Edit = (entries, nowMs) => {
    const held = entries.get(offer.record.id)?.record;
    const record =
      held?.deleted === false ? withFields(held, offer.record, offer.fields) : offer.record;
    const event = isRunEntry(record) && entries.get(record.notebookEventId)?.record;
    return inTurn(...(event ? [save(event)] : []), save(record))(entries, nowMs);
  };
  return inTurn(restore, discardOffer(offer));
}

export function restoreOffers(offers: readonly Offer[]): Edit {
  return inTurn(...offers.map(restoreOffer));
}
