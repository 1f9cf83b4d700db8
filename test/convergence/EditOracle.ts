/**
 * Derives the acceptable final values from what users did and saw, in true time. It uses none of
 * the sync code. The value `undefined` means that the record is absent.
 */
export class EditOracle {
  private currentEdits = [];

  constructor(private readonly maxClockOffsetMs) {}

  /** `replacedValue` is what the device displayed before the edit. Values are unique. */
  recordEdit({ id, value, replacedValue, device, timeMs }) {
    const isSuperseded = (edit) =>
      edit.device === device ||
      (replacedValue !== undefined && edit.originalValue === replacedValue) ||
      // No clock skew can reorder two edits that are further apart than this.
      timeMs - edit.timeMs > 2 * this.maxClockOffsetMs;
    this.currentEdits = this.currentEdits.filter((edit) => edit.id !== id || !isSuperseded(edit));
    this.currentEdits.push({ id, value, originalValue: value, device, timeMs });
  }

  recordDataDeletion() {
    for (const edit of this.currentEdits) edit.value = undefined;
  }

  /** Has several entries only after concurrent edits, of which any one may win. */
  listAcceptableValues(id) {
    const values = this.currentEdits.filter((edit) => edit.id === id).map(({ value }) => value);
    return values.length > 0 ? values : [undefined];
  }
}
