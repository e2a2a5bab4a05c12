import { collection } from '../../content/collection';
import { createSeededRandom } from '../../domain/random';
import { createHalfMask } from './mask';

it('the half mask hides half of the characters of every poem', () => {
  for (const poem of collection.poems) {
    expect(createHalfMask(poem, createSeededRandom(1)).flat()).toHaveLength(
      poem.lines.join('').length / 2,
    );
  }
});

it('the half mask never hides the first character of a line', () => {
  for (const [seed, poem] of collection.poems.entries()) {
    expect(createHalfMask(poem, createSeededRandom(seed)).flat()).not.toContain(0);
  }
});
