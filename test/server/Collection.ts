import { createProblem } from './Router';

/** The rows of one resource. `createDefaults` gives a new row's other fields. */
export class Collection<Item extends { id: string }> {
  items: Item[] = [];
  private lastNumber = 0;

  constructor(
    private readonly idPrefix: string,
    private readonly createDefaults: () => Omit<Item, 'id'>,
  ) {}

  add(fields: Partial<Item> = {}): Item {
    this.lastNumber += 1;
    const item = {
      id: `${this.idPrefix}-${this.lastNumber}`,
      ...this.createDefaults(),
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

  toPage(): { items: Item[]; nextCursor: null } {
    return { items: this.items, nextCursor: null };
  }
}
