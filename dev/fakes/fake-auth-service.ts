import type { Account, AuthService, StoredUser } from '@/services/account/auth-service';

import { ListenerSet } from './listener-set';

/** It reports no account until `emitAccount`, like Auth while it is still restoring. */
export class FakeAuthService implements AuthService {
  /** The error with which every request rejects. */
  error: Error | null = null;
  storedUser: StoredUser | null = null;
  verificationEmailCount = 0;
  refreshCount = 0;
  readonly passwordResetEmails: string[] = [];
  private readonly listeners = new ListenerSet<[Account | null]>();

  /** `account` is the result of a sign-in, a sign-up and a refresh. */
  constructor(public account: Account) {}

  async getStoredUser() {
    return this.storedUser;
  }

  subscribe(listener: (account: Account | null) => void) {
    return this.listeners.add(listener);
  }

  emitAccount(account: Account | null): void {
    this.listeners.emit(account);
  }

  createAccount() {
    return this.signIn();
  }

  async signIn() {
    this.throwIfFailing();
    this.emitAccount(this.account);
    return this.account;
  }

  async signOut() {
    this.emitAccount(null);
  }

  async reauthenticate() {
    this.throwIfFailing();
  }

  async sendVerificationEmail() {
    this.throwIfFailing();
    this.verificationEmailCount += 1;
  }

  async sendPasswordResetEmail(email: string) {
    this.throwIfFailing();
    this.passwordResetEmails.push(email);
  }

  async refreshAccount() {
    this.throwIfFailing();
    this.refreshCount += 1;
    this.emitAccount(this.account);
    return this.account;
  }

  private throwIfFailing() {
    if (this.error) throw this.error;
  }
}
