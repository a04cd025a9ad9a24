import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const PROBABILITY_RESOLUTION = 1_000_000;

export class SeededRandom {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawInteger(0, PROBABILITY_RESOLUTION - 1) < probability * PROBABILITY_RESOLUTION;
  }

  drawElement<Element>(elements: readonly Element[]): Element {
    return elements[this.drawInteger(0, elements.length - 1)];
  }
}
