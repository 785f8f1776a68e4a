import type { KeyValueStorage } from '../services/KeyValueStorage';
import { SerialExecutor } from './SerialExecutor';

interface Envelope<Data> {
  version: number;
  data: Data;
}

/** A JSON value under one storage key, tagged with its format version. */
export class StoredDocument<Data> {
  /** Keeps an older value from being written after a newer one. */
  private readonly writes = new SerialExecutor();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly version: number,
  ) {}

  /**
   * Resolves to null if the value is absent, malformed or of another version.
   * Rejects if the storage fails, so that callers do not overwrite the value.
   */
  async read(): Promise<Data | null> {
    const json = await this.storage.getItem(this.key);
    try {
      const envelope: Envelope<Data> | null = JSON.parse(json ?? 'null');
      return envelope?.version === this.version ? envelope.data : null;
    } catch {
      console.warn(`The value of storage key "${this.key}" is not valid JSON`);
      return null;
    }
  }

  write(data: Data): Promise<void> {
    const json = JSON.stringify({ version: this.version, data });
    return this.writes.run(() => this.storage.setItem(this.key, json));
  }

  remove(): Promise<void> {
    return this.writes.run(() => this.storage.removeItem(this.key));
  }
}
