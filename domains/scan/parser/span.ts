/** An interval on one axis, in bitmap pixels. */
export interface Span {
  start: number;
  end: number;
}

export function getCenter(span: Span): number {
  return (span.start + span.end) / 2;
}

export function getLength(span: Span): number {
  return span.end - span.start;
}

/** Negative for disjoint spans, where its magnitude is the gap between them. */
export function getOverlap(first: Span, second: Span): number {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}

export function containsPosition(span: Span, position: number): boolean {
  return position >= span.start && position < span.end;
}

export function createSpanAround(center: number, length: number): Span {
  return { start: center - length / 2, end: center + length / 2 };
}

export function uniteSpans(spans: readonly Span[]): Span {
  return {
    start: Math.min(...spans.map((span) => span.start)),
    end: Math.max(...spans.map((span) => span.end)),
  };
}

/** Returns at most `maxCount` evenly spaced integer positions inside `span`. */
export function samplePositions(span: Span, maxCount: number): number[] {
  const count = Math.max(1, Math.min(maxCount, Math.floor(getLength(span))));
  const step = getLength(span) / count;
  return Array.from({ length: count }, (_, index) => Math.floor(span.start + (index + 0.5) * step));
}
