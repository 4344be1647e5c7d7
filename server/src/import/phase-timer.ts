export type Phase = 'reading' | 'loading' | 'nearBits';

/** Sums the time spent in each phase. Time in a nested phase is not counted in the outer one. */
export class PhaseTimer {
  readonly durationsMs: Record<Phase, number> = { reading: 0, loading: 0, nearBits: 0 };
  private currentPhase: Phase | undefined;

  async measurePhase<Result>(phase: Phase, callback: () => Promise<Result>): Promise<Result> {
    const outerPhase = this.currentPhase;
    const startTime = performance.now();
    this.currentPhase = phase;
    const result = await callback();
    this.currentPhase = outerPhase;

    const durationMs = performance.now() - startTime;
    this.durationsMs[phase] += durationMs;
    if (outerPhase) this.durationsMs[outerPhase] -= durationMs;
    return result;
  }
}
