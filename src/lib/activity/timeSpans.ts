export interface TimeSpan {
  startedAt: Date;
  endedAt: Date;
}

/** Returns elapsed milliseconds, which a clock change does not affect. */
export function getDurationMs(span: TimeSpan): number {
  return span.endedAt.getTime() - span.startedAt.getTime();
}

/**
 * Returns the union of `spans`, sorted by start. Spans separated by at most
 * `maxGapMs` are joined; empty and inverted spans are dropped.
 */
export function mergeTimeSpans(
  spans: readonly TimeSpan[],
  maxGapMs = 0,
): TimeSpan[] {
  const sortedSpans = spans
    .filter(span => getDurationMs(span) > 0)
    .sort((a, b) => a.startedAt.getTime() - b.startedAt.getTime());

  const mergedSpans: TimeSpan[] = [];
  for (const { startedAt, endedAt } of sortedSpans) {
    const previous = mergedSpans[mergedSpans.length - 1];
    if (
      !previous ||
      startedAt.getTime() - previous.endedAt.getTime() > maxGapMs
    ) {
      mergedSpans.push({ startedAt, endedAt });
    } else if (endedAt > previous.endedAt) {
      previous.endedAt = endedAt;
    }
  }
  return mergedSpans;
}
