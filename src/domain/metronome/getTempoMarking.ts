/** Fastest first. The Italian terms are the same in every language. */
const TEMPO_MARKINGS = [
  { minBpm: 200, name: 'Prestissimo' },
  { minBpm: 176, name: 'Presto' },
  { minBpm: 156, name: 'Vivace' },
  { minBpm: 120, name: 'Allegro' },
  { minBpm: 108, name: 'Moderato' },
  { minBpm: 76, name: 'Andante' },
  { minBpm: 66, name: 'Adagio' },
  { minBpm: 60, name: 'Larghetto' },
] as const;

export function getTempoMarking(bpm: number): string {
  return TEMPO_MARKINGS.find(({ minBpm }) => bpm >= minBpm)?.name ?? 'Largo';
}
