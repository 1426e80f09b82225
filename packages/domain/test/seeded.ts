/** Every run tries the same inputs. Set SEED to try others, and DEPTH to multiply how many. */
export function seeded(runs: number) {
  return { seed: Number(process.env.SEED ?? 2027), numRuns: runs * Number(process.env.DEPTH ?? 1) };
}
