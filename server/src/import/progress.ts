/** Receives the progress of an import, one step at a time. */
export interface Progress {
  /** Ends the previous step. `total` is the sum of the amounts that the new step will report. */
  startStep(label: string, total: number): void;
  advanceStep(amount: number): void;
}
