import { v4 as createUuid } from 'uuid';
import { SerialExecutor } from '../lib/SerialExecutor';
import { StoredDocument } from '../lib/StoredDocument';
import type { KeyValueStorage } from './KeyValueStorage';

/** Keeps concurrent first calls from creating two ids. */
const lookups = new SerialExecutor();

/** Returns this installation's random id, creating it on first use. */
export function getInstallationId(storage: KeyValueStorage): Promise<string> {
  const storedId = new StoredDocument<string>(storage, 'installationId', 1);
  return lookups.run(async () => {
    const existingId = await storedId.read();
    if (existingId) {
      return existingId;
    }
    const id = createUuid();
    await storedId.write(id);
    return id;
  });
}
