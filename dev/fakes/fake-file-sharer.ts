import type { FileSharer, SharedFile } from '@/services/device';

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
