import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that depends on its parts alone. */
export const drawFor = (...parts: unknown[]): number =>
  createHash('sha256').update(parts.join()).digest().readUInt32BE() / 2 ** 32;

export function seededRandom(seed: number) {
  let draws = 0;
  const next = () => drawFor(seed, draws++);
  const between = (least: number, most: number) => least + Math.floor(next() * (most - least + 1));
  return {
    between,
    chance: (probability: number) => next() < probability,
    pick: <T>(items: readonly T[]): T | undefined => items[between(0, items.length - 1)],
    oneOf: <T>(items: readonly [T, ...T[]]): T => items[between(0, items.length - 1)] ?? items[0],
  };
}
