import { strToU8 } from 'fflate';

import { type Clock, readLocalTime } from '@/lib/services/Clock';
import { getWallClockDate, type LocalStart } from '@/lib/workout/localTime';

/** File systems allow 255 bytes, and Windows 260 characters for the whole path. */
const MAX_TITLE_BYTE_COUNT = 160;
/** Reserved in paths or rejected by java.net.URI; controls, unpaired surrogates and text direction overrides. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#[\]^`{}\u0000-\u001f\u007f-\u009f\ud800-\udfff\u202a-\u202e\u2066-\u2069]/gu;

function truncateToBytes(text: string, maxByteCount: number): string {
  let byteCount = 0;
  return [...text.slice(0, maxByteCount)]
    .filter((character) => (byteCount += strToU8(character).length) <= maxByteCount)
    .join('');
}

/** The local date and the title, without an extension, valid on every common file system. */
export function createBaseName(workout: LocalStart & { title: string }): string {
  const date = getWallClockDate(workout).toISOString().slice(0, 10);
  const title = workout.title
    .replace(UNSAFE_CHARACTERS, ' ')
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/\.+/g, '.')
    .trim();
  return `${date} ${truncateToBytes(title, MAX_TITLE_BYTE_COUNT).replace(/[. ]+$/, '') || 'Workout'}`;
}

/** `title` after today's date. */
export function createDatedName(clock: Clock, title: string): string {
  return createBaseName({ ...readLocalTime(clock), title });
}

/** Returns a function that numbers repeated names. Most file systems ignore letter case, so it does too. */
export function createNameDeduplicator(): (baseName: string) => string {
  const usedKeys = new Set<string>();
  const getKey = (name: string): string => name.toLowerCase().toUpperCase();
  return (baseName) => {
    let name = baseName;
    for (let ordinal = 2; usedKeys.has(getKey(name)); ordinal += 1) name = `${baseName} (${ordinal})`;
    usedKeys.add(getKey(name));
    return name;
  };
}
