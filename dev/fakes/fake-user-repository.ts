import { BLANK_EMERGENCY_PROFILE, type EmergencyProfile } from '@domain/schemas/emergency-profile';
import type { User, UserSettings } from '@domain/schemas/user';

import type { UserRepository } from '@/services/account/user-repository';
import type { Observer } from '@/services/firestore-access';

import { FakeSubscription } from './fake-subscription';

export class FakeUserRepository implements UserRepository {
  /** The error with which every request rejects. */
  error: Error | null = null;
  readonly user = new FakeSubscription<User | null>();
  emergencyProfile = BLANK_EMERGENCY_PROFILE;

  async getUser() {
    if (this.error) throw this.error;
    return this.user.value ?? null;
  }

  subscribeToUser(_userId: string, observer: Observer<User | null>) {
    return this.user.subscribe(observer);
  }

  async updateSettings(_userId: string, settings: Partial<UserSettings>) {
    const user = await this.getUser();
    if (user) this.user.emit({ ...user, ...settings });
  }

  async getEmergencyProfile() {
    if (this.error) throw this.error;
    return this.emergencyProfile;
  }

  async saveEmergencyProfile(_userId: string, profile: EmergencyProfile) {
    if (this.error) throw this.error;
    this.emergencyProfile = profile;
  }
}
