// At most one input has the keyboard focus, so one callback serves the whole app.
let pendingCommit: (() => void) | null = null;

export function setPendingInput(commit: (() => void) | null): void {
  pendingCommit = commit;
}

/** Commits the number that is being typed and dismisses the keyboard. On a phone, a press or drag does not blur the focused input. */
export function commitPendingInput(): void {
  pendingCommit?.();
}
