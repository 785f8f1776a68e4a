import { v4 as createUuid } from 'uuid';
import { StoredDocument } from '../lib/StoredDocument';
import type { KeyValueStorage } from './KeyValueStorage';

/** Returns this installation's random id, creating it on first use. */
export async function getInstallationId(
  storage: KeyValueStorage,
): Promise<string> {
  const storedId = new StoredDocument<string>(storage, 'installationId', 1);
  const existingId = await storedId.read();
  if (existingId) {
    return existingId;
  }
  const id = createUuid();
  await storedId.write(id);
  return id;
}
