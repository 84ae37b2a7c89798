// `npm run durability` multiplies the runs.
export function seeded(runs) {
  return {
    seed: 20260304,
    numRuns: runs * Number(process.env.RUN_MULTIPLE ?? 1),
  };
}
