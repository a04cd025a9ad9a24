import { z } from 'zod';

const MAX_TRACE_DURATION_MS = 7 * 24 * 3_600_000;

const tMs = z.number().min(0).max(MAX_TRACE_DURATION_MS, `must be at most ${MAX_TRACE_DURATION_MS} (7 days)`);
const device = z.enum(['treadmill', 'hr']);
const hex = z
  .string()
  .transform((text) => text.replace(/[\s:-]/g, ''))
  .pipe(z.string().regex(/^([0-9a-f]{2})*$/i, 'must be pairs of hexadecimal digits'));
const characteristic = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(['2acd', '2ada', '2a37', '2acc']));

const eventSchema = z.discriminatedUnion('type', [
  z.object({ tMs, type: z.literal('packet'), device, characteristic, hex }),
  z.object({ tMs, type: z.enum(['disconnect', 'reconnect']), device }),
  z.object({ tMs, type: z.enum(['start', 'pause', 'resume', 'lap', 'finish', 'kill', 'relaunch']) }),
]);

export type TraceEvent = z.infer<typeof eventSchema>;

/** Throws an error whose message names the first invalid field. */
export function parseTrace(text: string): TraceEvent[] {
  const result = z.object({ events: z.array(eventSchema) }).safeParse(JSON.parse(text));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(`${path.join('.') || 'trace'}: ${message}`);
  }
  const { events } = result.data;
  const index = events.findIndex((event, eventIndex) => eventIndex > 0 && event.tMs < events[eventIndex - 1].tMs);
  if (index >= 0)
    throw new Error(`events.${index}.tMs: must be at least ${events[index - 1].tMs}, got ${events[index].tMs}`);
  return events;
}

export function decodeHex(hexText: string): Uint8Array {
  return Uint8Array.from(hexText.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}
