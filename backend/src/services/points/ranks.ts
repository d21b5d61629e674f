import { z } from 'zod';

export const RANKS = [
  { key: 'seed', minPoints: 0 },
  { key: 'sprout', minPoints: 100 },
  { key: 'sapling', minPoints: 300 },
  { key: 'tree', minPoints: 600 },
  { key: 'planeTree', minPoints: 1000 },
] as const;

export const rankSchema = z
  .object({
    key: z.enum(RANKS.map((rank) => rank.key)).meta({ id: 'RankKey' }),
    minPoints: z.int(),
  })
  .meta({ id: 'Rank' });

export const rankProgressSchema = z
  .object({ points: z.int(), rank: rankSchema, nextRank: z.union([rankSchema, z.null()]) })
  .meta({ id: 'RankProgress' });

export function getRankProgress(points: number): z.infer<typeof rankProgressSchema> {
  return {
    points,
    rank: RANKS.findLast((rank) => rank.minPoints <= points) ?? RANKS[0],
    nextRank: RANKS.find((rank) => rank.minPoints > points) ?? null,
  };
}
