import { SingleBar } from 'cli-progress';

import type { Progress } from '../import/progress.ts';

const LOG_INTERVAL_MS = 10_000;

/** Draws a bar on stderr. Without a terminal the bar is silent, and a line is logged at intervals. */
export class ProgressBar implements Progress {
  // Without `linewrap`, Ctrl+C would leave line wrapping disabled in the terminal.
  private readonly bar = new SingleBar({
    format: '[{bar}] {percentage}% {label}',
    clearOnComplete: true,
    linewrap: true,
  });
  private readonly logTimer = process.stderr.isTTY
    ? undefined
    : setInterval(() => this.logStep(), LOG_INTERVAL_MS);
  private step = { label: 'Starting', total: 1, value: 0 };

  startStep(label: string, total: number): void {
    this.step = { label, total, value: 0 };
    this.bar.start(total, 0, { label });
  }

  advanceStep(amount: number): void {
    this.step.value += amount;
    this.bar.update(this.step.value);
  }

  stopOutput(): void {
    clearInterval(this.logTimer);
    this.bar.stop();
  }

  private logStep(): void {
    const { label, total, value } = this.step;
    console.error(`${label}: ${Math.floor((100 * value) / total)}%`);
  }
}
