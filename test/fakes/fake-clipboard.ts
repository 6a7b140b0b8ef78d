import type { Clipboard } from '@/services/clipboard';

export class FakeClipboard implements Clipboard {
  text = '';
  readCount = 0;
  readonly writtenTexts: string[] = [];

  async readText(): Promise<string> {
    this.readCount += 1;
    return this.text;
  }

  async writeText(text: string): Promise<void> {
    this.text = text;
    this.writtenTexts.push(text);
  }
}
