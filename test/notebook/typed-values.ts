/** The text fields that the property test types in. Every value typed there is unique. */
const MARKED_FIELDS = ['title', 'notes', 'swayFront'];

const valuesOf = (records, fields = MARKED_FIELDS) =>
  records.flatMap(record => fields.map(field => record[field])).filter(Boolean);

/** Every value that was typed, and whether someone who saw it replaced or deleted it. */
export class TypedValues {
  private unreplaced = new Set();

  /** Takes the records that a phone showed before and after its driver did something. */
  edited(before, after) {
    const [was, is] = [valuesOf(before), valuesOf(after)];
    for (const value of was) if (!is.includes(value)) this.unreplaced.delete(value);
  }

  typed(value) {
    this.unreplaced.add(value);
  }

  /** The values that neither stand nor are offered back on any phone. */
  vanished(standing, offers) {
    const offered = offers.flatMap(({ offer, fields }) => valuesOf([offer.record], fields));
    const kept = new Set([...valuesOf(standing), ...offered]);
    return [...this.unreplaced].filter(value => !kept.has(value));
  }
}
