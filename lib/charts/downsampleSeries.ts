interface ChartPoint {
  t: number;
  value: number;
}

/** Points that one line joins. A gap lies between two segments. */
export type Segment = ChartPoint[];

function splitAtGaps(points: readonly ChartPoint[], minGapSec: number): Segment[] {
  const segments: Segment[] = [];
  let previousSec = -Infinity;
  for (const point of points) {
    const missingSec = point.t - previousSec - 1;
    if (missingSec >= minGapSec) segments.push([]);
    segments[segments.length - 1].push(point);
    previousSec = point.t;
  }
  return segments;
}

/** Keeps both ends of `segment`, and the minimum and maximum of each `bucketSize` points. */
function selectExtremes(segment: Segment, bucketSize: number): Segment {
  const indexes = new Set([0]);
  for (let startIndex = 0; startIndex < segment.length; startIndex += bucketSize) {
    const endIndex = Math.min(startIndex + bucketSize, segment.length);
    let minIndex = startIndex;
    let maxIndex = startIndex;
    for (let index = startIndex + 1; index < endIndex; index += 1) {
      if (segment[index].value < segment[minIndex].value) minIndex = index;
      if (segment[index].value > segment[maxIndex].value) maxIndex = index;
    }
    indexes.add(Math.min(minIndex, maxIndex)).add(Math.max(minIndex, maxIndex));
  }
  return Array.from(indexes.add(segment.length - 1), (index) => segment[index]);
}

/**
 * Reduces 1 Hz samples to O(`bucketCount`) points and keeps their peaks. Null values and missing seconds
 * split the line, unless the gap is shorter than a bucket and so too narrow to draw.
 */
export function downsampleSeries<Sample extends { t: number }>(
  samples: readonly Sample[],
  getValue: (sample: Sample) => number | null,
  bucketCount: number,
): Segment[] {
  const points = samples
    .map((sample) => ({ t: sample.t, value: getValue(sample) }))
    .filter((point): point is ChartPoint => point.value !== null);
  const bucketSize = Math.ceil(samples.length / bucketCount);
  return splitAtGaps(points, bucketSize).map((segment) => selectExtremes(segment, bucketSize));
}
