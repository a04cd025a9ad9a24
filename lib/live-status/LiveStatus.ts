export type LiveStatus = object;
