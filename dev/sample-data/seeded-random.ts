const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** A Lehmer generator: the same seed gives the same sequence on every engine. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Returns an integer from `min` to `max` inclusive. */
  getInteger(min: number, max: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + (this.state % (max - min + 1));
  }

  pickItem<TItem>(items: readonly TItem[]): TItem {
    return items[this.getInteger(0, items.length - 1)] as TItem;
  }

  /** Returns a string with the shape and length of a UUID. */
  createId(): string {
    return "xx-x-x-x-xxx".replace(/x/g, () => this.getInteger(0x1000, 0xffff).toString(16));
  }
}
