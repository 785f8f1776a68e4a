import { createMemoryStorage } from '../../test/memoryStorage';
import { StoredDocument } from './StoredDocument';

test('reads what was written', async () => {
  const storage = createMemoryStorage();
  await new StoredDocument(storage, 'key', 1).write({ count: 3 });

  expect(await new StoredDocument(storage, 'key', 1).read()).toEqual({
    count: 3,
  });
});

test('reads a value of another format version as null', async () => {
  const storage = createMemoryStorage();
  await new StoredDocument(storage, 'key', 2).write({ count: 3 });

  expect(await new StoredDocument(storage, 'key', 1).read()).toBeNull();
});

test('keeps the newer value when the older write is slower', async () => {
  const storage = createMemoryStorage();
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, 10));
    await setItem(key, value);
  });
  const storedDocument = new StoredDocument(storage, 'key', 1);

  await Promise.all([
    storedDocument.write('older'),
    storedDocument.write('newer'),
  ]);

  expect(await storedDocument.read()).toBe('newer');
});
