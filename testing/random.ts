// A seeded generator of numbers from 0 up to 1.
export function seededRandom(seed: number) {
  let state = seed % 2147483647 || 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  // The first values follow a small seed too closely.
  next();
  next();
  return next;
}
