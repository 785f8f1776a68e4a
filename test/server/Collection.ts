import { createProblem } from './Router';

const PAGE_SIZE = 50;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Returns the page of `items` that starts at `cursor`, an index. */
export function getPage<Item>(items: Item[], cursor?: string): Page<Item> {
  const start = Number(cursor ?? 0);
  const end = start + PAGE_SIZE;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

/** The rows of one resource. `createDefaults` gives a new row's other fields. */
export class Collection<Item extends { id: string }> {
  items: Item[] = [];
  private lastNumber = 0;

  constructor(
    private readonly idPrefix: string,
    private readonly createDefaults: (
      fields: Partial<Item>,
    ) => Omit<Item, 'id'>,
  ) {}

  add(fields: Partial<Item> = {}): Item {
    this.lastNumber += 1;
    const item = {
      ...this.createDefaults(fields),
      id: `${this.idPrefix}-${this.lastNumber}`,
      ...fields,
    } as Item;
    this.items.push(item);
    return item;
  }

  find(id: string): Item {
    const item = this.items.find(candidate => candidate.id === id);
    if (!item) {
      throw createProblem(404, 'notFound');
    }
    return item;
  }

  remove(id: string): void {
    this.items.splice(this.items.indexOf(this.find(id)), 1);
  }

  toPage(): Page<Item> {
    return { items: this.items, nextCursor: null };
  }
}
