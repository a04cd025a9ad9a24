import { z } from 'zod';

import { DEVICE_KINDS } from '@/lib/bluetooth/types';
import { MAX_TRACE_DURATION_MS } from '@/lib/connection-log/formatTrace';

const MAX_TRACE_SIZE_MB = 100;

const tMs = z.number().min(0).max(MAX_TRACE_DURATION_MS, `must be at most ${MAX_TRACE_DURATION_MS} (7 days)`);
const device = z.enum(DEVICE_KINDS);
const deviceIndex = z.int().min(0).optional();
const flag = z.boolean().optional();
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
  z.object({ tMs, type: z.literal('packet'), device, deviceIndex, characteristic, hex }),
  z.object({ tMs, type: z.literal('disconnect'), device, deviceIndex, isIntentional: flag }),
  z.object({ tMs, type: z.literal('reconnect'), device, deviceIndex, isImmediate: flag }),
  z.object({ tMs, type: z.literal('settings'), pausesWithBelt: z.boolean() }),
  z.object({ tMs, type: z.enum(['start', 'pause', 'resume', 'lap', 'finish', 'kill', 'relaunch']) }),
]);

export type TraceEvent = z.infer<typeof eventSchema>;

export function assertTraceSize(byteCount: number): void {
  const sizeMb = Math.ceil(byteCount / 1e6);
  if (sizeMb > MAX_TRACE_SIZE_MB)
    throw new Error(`file size must be at most ${MAX_TRACE_SIZE_MB} MB, got ${sizeMb} MB`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`invalid JSON: ${(error as SyntaxError).message.replace(/\s+/g, ' ')}`);
  }
}

function assertEventOrder(events: readonly TraceEvent[]): void {
  let isKilled = false;
  let previousMs = 0;
  for (const [index, event] of events.entries()) {
    if (event.tMs < previousMs)
      throw new Error(`events.${index}.tMs: must be at least ${previousMs}, got ${event.tMs}`);
    previousMs = event.tMs;
    if ('device' in event) continue;
    if (isKilled !== (event.type === 'relaunch')) {
      const cause = isKilled ? `${event.type} follows a kill with no relaunch` : 'relaunch must follow a kill';
      throw new Error(`events.${index}.type: ${cause}`);
    }
    isKilled = event.type === 'kill';
  }
}

/** Throws an error whose message names the first invalid field. */
export function parseTrace(text: string): TraceEvent[] {
  const result = z.object({ events: z.array(eventSchema) }).safeParse(parseJson(text));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(`${path.join('.') || 'trace'}: ${message}`);
  }
  assertEventOrder(result.data.events);
  return result.data.events;
}

export function decodeHex(hexText: string): Uint8Array {
  return Uint8Array.from(hexText.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}
