import type { DeviceIdentity } from '@/services/device-identity';

export class FakeDeviceIdentity implements DeviceIdentity {
  constructor(private readonly deviceId: string) {}

  async getDeviceId(): Promise<string> {
    return this.deviceId;
  }
}
