/** The subset of the FIT profile that a treadmill activity needs. It has no position field. */
export const PROFILE_VERSION = 21222;

interface BaseType {
  id: number;
  byteCount: number;
  min: number;
  /** The value above it is the type's "invalid" marker. */
  max: number;
}

const ENUM: BaseType = { id: 0x00, byteCount: 1, min: 0, max: 0xfe };
const UINT8: BaseType = { id: 0x02, byteCount: 1, min: 0, max: 0xfe };
const STRING: BaseType = { id: 0x07, byteCount: 1, min: 0, max: 0xff };
const SINT16: BaseType = { id: 0x83, byteCount: 2, min: -0x8000, max: 0x7ffe };
const UINT16: BaseType = { id: 0x84, byteCount: 2, min: 0, max: 0xfffe };
const UINT32: BaseType = { id: 0x86, byteCount: 4, min: 0, max: 0xfffffffe };
const UINT32Z: BaseType = { id: 0x8c, byteCount: 4, min: 1, max: 0xffffffff };

/** The stored integer is `round(value * scale)`. */
export type Field = readonly [fieldNumber: number, baseType: BaseType, scale?: number];

export interface MessageType<FieldName extends string> {
  globalNumber: number;
  fields: Record<FieldName, Field>;
}

function defineMessageType<FieldName extends string>(
  globalNumber: number,
  fields: Record<FieldName, Field>,
): MessageType<FieldName> {
  return { globalNumber, fields };
}

const timestamp: Field = [253, UINT32];

const SUMMARY_FIELDS = {
  timestamp,
  messageIndex: [254, UINT16],
  event: [0, ENUM],
  eventType: [1, ENUM],
  startTime: [2, UINT32],
  elapsedSec: [7, UINT32, 1000],
  timerSec: [8, UINT32, 1000],
  distanceM: [9, UINT32, 100],
  kcal: [11, UINT16],
} as const;

export const FILE_ID = defineMessageType(0, {
  type: [0, ENUM],
  manufacturer: [1, UINT16],
  product: [2, UINT16],
  serialNumber: [3, UINT32Z],
  timeCreated: [4, UINT32],
  productName: [8, STRING],
});

export const DEVICE_INFO = defineMessageType(23, {
  timestamp,
  deviceIndex: [0, UINT8],
  manufacturer: [2, UINT16],
  serialNumber: [3, UINT32Z],
  product: [4, UINT16],
  productName: [27, STRING],
});

export const EVENT = defineMessageType(21, { timestamp, event: [0, ENUM], eventType: [1, ENUM], data: [3, UINT32] });

export const RECORD = defineMessageType(20, {
  timestamp,
  distanceM: [5, UINT32, 100],
  speedMps: [6, UINT16, 1000],
  hr: [3, UINT8],
  inclinePct: [9, SINT16, 100],
  altitudeM: [2, UINT16, 5],
});

export const LAP = defineMessageType(19, {
  ...SUMMARY_FIELDS,
  avgSpeedMps: [13, UINT16, 1000],
  maxSpeedMps: [14, UINT16, 1000],
  avgHr: [15, UINT8],
  maxHr: [16, UINT8],
  ascentM: [21, UINT16],
  trigger: [24, ENUM],
  sport: [25, ENUM],
  subSport: [39, ENUM],
});

export const SESSION = defineMessageType(18, {
  ...SUMMARY_FIELDS,
  sport: [5, ENUM],
  subSport: [6, ENUM],
  avgSpeedMps: [14, UINT16, 1000],
  maxSpeedMps: [15, UINT16, 1000],
  avgHr: [16, UINT8],
  maxHr: [17, UINT8],
  ascentM: [22, UINT16],
  firstLapIndex: [25, UINT16],
  lapCount: [26, UINT16],
});

export const TIME_IN_ZONE = defineMessageType(216, {
  timestamp,
  referenceMessage: [0, UINT16],
  referenceIndex: [1, UINT16],
  zoneDurationsSec: [2, UINT32, 1000],
  zoneHighBoundariesBpm: [6, UINT8],
  hrCalculationType: [10, ENUM],
  maxHr: [11, UINT8],
});

export const ACTIVITY = defineMessageType(34, {
  timestamp,
  timerSec: [0, UINT32, 1000],
  sessionCount: [1, UINT16],
  type: [2, ENUM],
  event: [3, ENUM],
  eventType: [4, ENUM],
  localTimestamp: [5, UINT32],
});

export const EVENTS = { timer: 0, session: 8, lap: 9, activity: 26 };
export const EVENT_TYPES = { start: 0, stop: 1, stopAll: 4 };
