import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { Progress } from "../import/source";
import type { CommandContext } from "./command-context";
import { formatCount } from "./format-report";

const MIN_INTERVAL_MS = 2000;
const MAX_INTERVAL_MS = 60_000;

interface Phase {
  name: string;
  startTime: number;
  /** What a resumed run found done, which says nothing about its rate. */
  startCount: number;
  nextPrintTime: number;
}

function formatProgress(progress: Progress, phase: Phase, time: number): string {
  const { completedCount, totalCount } = progress;
  if (totalCount === undefined) {
    return completedCount === 0 ? phase.name : `${phase.name}: ${formatCount(completedCount)}`;
  }
  const line = `${phase.name}: ${formatCount(completedCount)} of ${formatCount(totalCount)}`;
  const measuredCount = completedCount - phase.startCount;
  if (measuredCount <= 0 || completedCount >= totalCount) return line;
  const remainingMs = ((time - phase.startTime) / measuredCount) * (totalCount - completedCount);
  return `${line}, about ${formatDistanceStrict(0, Math.max(remainingMs, MIN_INTERVAL_MS))} left`;
}

/** Prints a line when a phase starts, then less and less often, so that a log of days stays short. */
export function createProgressPrinter({
  stdout,
  getNow,
}: Pick<CommandContext, "stdout" | "getNow">): (progress: Progress) => void {
  let phase: Phase | undefined;
  return (progress) => {
    const time = getNow().getTime();
    if (phase?.name !== progress.phase) {
      const startCount = progress.completedCount;
      phase = { name: progress.phase, startTime: time, startCount, nextPrintTime: time };
    }
    if (time < phase.nextPrintTime && progress.completedCount !== progress.totalCount) return;
    stdout.write(`${formatProgress(progress, phase, time)}\n`);
    const interval = Math.max(MIN_INTERVAL_MS, (time - phase.startTime) / 5);
    phase.nextPrintTime = time + Math.min(interval, MAX_INTERVAL_MS);
  };
}
