export class FakeLiveStatus {}
