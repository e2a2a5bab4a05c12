import { createPlayedRound } from '../../test/fakes/createPlayedRound';
import { abandonRound, advanceQuestion, answerQuestion } from './round';

const ANSWERED_AT = '2027-01-04T20:00:00.000Z';

function addAnswer(round) {
  return answerQuestion(round, {
    id: 'extra-answer',
    chosen: round.questions[round.questionIndex].correct,
    answeredAt: ANSWERED_AT,
  });
}

it('ignores a second answer to a question', () => {
  const round = addAnswer(createPlayedRound({}));
  expect(addAnswer(round)).toBe(round);
});

it('ignores an answer in an abandoned round', () => {
  const round = abandonRound(createPlayedRound({}));
  expect(addAnswer(round)).toBe(round);
});

it('does not advance past an unanswered question', () => {
  const round = createPlayedRound({ correctCount: 1 });
  expect(advanceQuestion(round)).toBe(round);
});

it('finishes at the time of the eighth answer', () => {
  const round = addAnswer(createPlayedRound({ correctCount: 7 }));
  expect(round).toMatchObject({ state: 'finished', finishedAt: ANSWERED_AT });
});
