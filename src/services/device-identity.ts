export interface DeviceIdentity {
  /** Returns a random alphanumeric id that survives a relaunch and is never restored from a backup. */
  getDeviceId(): Promise<string>;
}
