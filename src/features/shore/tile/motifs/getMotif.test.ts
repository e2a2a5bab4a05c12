import { collection } from '../../../../content/collection';
import { getMotif } from './getMotif';

describe('getMotif', () => {
  it('returns a distinct motif for every backdrop', () => {
    const motifs = collection.backdrops.map(({ id }) => getMotif(id));

    expect(new Set(motifs).size).toBe(collection.backdrops.length);
  });
});
