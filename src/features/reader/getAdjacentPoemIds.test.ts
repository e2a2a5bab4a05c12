import { getAdjacentPoemIds } from './getAdjacentPoemIds';

it('returns no next poem at the end of the level', () => {
  expect(getAdjacentPoemIds('jiang-shang-yu-zhe', 'basic')).toEqual({ previousPoemId: 'ma-shi' });
});

it('returns no previous poem at the start of the level', () => {
  expect(getAdjacentPoemIds('yong-liu', 'advanced')).toEqual({ nextPoemId: 'zeng-wang-lun' });
});

it('returns no poems for a poem outside the level', () => {
  expect(getAdjacentPoemIds('chun-xiao', 'advanced')).toEqual({});
});
