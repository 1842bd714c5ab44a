import type {
  PermissionStatus,
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
} from '@/services/device';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  permission: PermissionStatus = 'granted';
  promptResponse: PermissionStatus = 'granted';
  isOnDevice = true;
  playsTones = false;
  sessionCount = 0;
  private listener: SpeechListener | null = null;

  get isListening(): boolean {
    return this.listener !== null;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.promptResponse;
    return this.permission;
  }

  async supportsOnDeviceRecognition() {
    return this.isOnDevice;
  }

  async startListening(_phrase: string, listener: SpeechListener) {
    this.sessionCount += 1;
    this.listener = listener;
    if (this.permission !== 'granted')
      void Promise.resolve().then(() => this.endSession('permission_denied'));
    return () => {
      if (this.listener === listener) this.listener = null;
    };
  }

  emitTranscript(transcript: string, isFinal: boolean): void {
    this.listener?.onTranscript(transcript, isFinal);
  }

  /** Delivers `text` as a recogniser does: an interim result, then the final one. */
  emitUtterance(text: string): void {
    this.emitTranscript(text, false);
    this.emitTranscript(text, true);
  }

  endSession(failure: SpeechFailure | null = null): void {
    const { listener } = this;
    this.listener = null;
    listener?.onEnd(failure);
  }
}
