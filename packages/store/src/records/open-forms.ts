/** What a pull has changed under the forms that are open, so that saving one is a conflict and not an overwrite. */
export class OpenForms {
  private readonly forms = new Set<{ id: string; overtaken?: { base: string | null; by: string } }>();

  open(id: string): () => void {
    const form = { id };
    this.forms.add(form);
    return () => void this.forms.delete(form);
  }

  ids(): string[] {
    return [...this.forms].map(({ id }) => id);
  }

  /** A pull has put the version `by` in place of one whose edits start from `base`. */
  overtake(id: string, base: string | null, by: string): void {
    for (const form of this.forms) {
      if (form.id === id) form.overtaken = { base: form.overtaken ? form.overtaken.base : base, by };
    }
  }

  /** The base for a save over the stored version, if an open form has never seen that version. */
  baseBefore(id: string, storedWriteId: string | undefined): { base: string | null } | undefined {
    return [...this.forms].find(
      ({ id: own, overtaken }) => own === id && overtaken && overtaken.by === storedWriteId,
    )?.overtaken;
  }
}
