import { range } from 'es-toolkit/math';

export interface SubjectCandidates {
  examWeight: number;
  /** The subject's new cards, in syllabus order. */
  cardIds: string[];
}

/**
 * Takes up to `limit` new cards, alternating between subjects in proportion to their exam weight.
 * The rotation continues from `seenCount`, so that a small daily limit still reaches every subject.
 */
export function interleaveNewCards(
  subjects: SubjectCandidates[],
  seenCount: number,
  limit: number,
): string[] {
  const rotation = subjects
    .flatMap(({ examWeight, cardIds }) => {
      const remainingIds = [...cardIds];
      return range(examWeight).map((turn) => ({
        remainingIds,
        position: (turn + 0.5) / examWeight,
      }));
    })
    .sort((a, b) => a.position - b.position);

  const selectedIds: string[] = [];
  const hasCandidates = (): boolean => rotation.some((turn) => turn.remainingIds.length > 0);
  for (let index = seenCount; selectedIds.length < limit && hasCandidates(); index += 1) {
    const cardId = rotation[index % rotation.length]?.remainingIds.shift();
    if (cardId !== undefined) selectedIds.push(cardId);
  }
  return selectedIds;
}
