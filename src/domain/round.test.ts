import { createPlayedRound } from '../../test/fakes/createPlayedRound';
import { abandonRound, advanceQuestion, answerQuestion } from './round';

function answerFirstQuestion(round) {
  return answerQuestion(round, {
    id: 'extra-answer',
    chosen: round.questions[0].correct,
    answeredAt: round.startedAt,
  });
}

it('ignores a second answer to a question', () => {
  const round = answerFirstQuestion(createPlayedRound({}));
  expect(answerFirstQuestion(round)).toBe(round);
});

it('ignores an answer in an abandoned round', () => {
  const round = abandonRound(createPlayedRound({}));
  expect(answerFirstQuestion(round)).toBe(round);
});

it('does not advance past an unanswered question', () => {
  const round = createPlayedRound({ correctCount: 1 });
  expect(advanceQuestion(round)).toBe(round);
});

it('finishes at the time of the eighth answer', () => {
  const playedAt = '2027-01-04T20:00:00.000Z';
  expect(createPlayedRound({ correctCount: 8, playedAt })).toMatchObject({
    state: 'finished',
    finishedAt: playedAt,
  });
});
