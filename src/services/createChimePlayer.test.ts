import { chimeSounds } from '../assets/sounds';
import { createChimePlayer } from './createChimePlayer';

let player;
let audio;

beforeEach(() => {
  jest.useFakeTimers();
  player = { seekTo: jest.fn(), play: jest.fn() };
  audio = { setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn(() => player) };
});

async function playChimeTwice() {
  const chime = createChimePlayer(audio);
  chime.play('correct');
  chime.play('correct');
  await jest.runAllTimersAsync();
}

function throwAudioError() {
  throw new Error('Audio failure');
}

it('sets the audio mode once', async () => {
  await playChimeTwice();
  expect(audio.setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

it('reuses one player that keeps the audio session active', async () => {
  await playChimeTwice();
  expect(audio.createAudioPlayer.mock.calls).toEqual([
    [chimeSounds.correct, { keepAudioSessionActive: true }],
  ]);
});

it('rewinds before it plays', async () => {
  const calls = [];
  player = {
    seekTo: (seconds) => calls.push(`seekTo(${seconds})`),
    play: () => calls.push('play()'),
  };
  createChimePlayer(audio).play('correct');
  await jest.runAllTimersAsync();
  expect(calls).toEqual(['seekTo(0)', 'play()']);
});

it('plays after the audio mode is rejected', async () => {
  audio.setAudioModeAsync.mockRejectedValue(new Error('Audio failure'));
  await playChimeTwice();
  expect(player.play).toHaveBeenCalledTimes(2);
});

it('plays the next chime after loading fails', async () => {
  audio.createAudioPlayer.mockImplementationOnce(throwAudioError);
  await playChimeTwice();
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('plays the next chime after play throws', async () => {
  player.play.mockImplementationOnce(throwAudioError);
  await playChimeTwice();
  expect(player.play).toHaveReturnedTimes(1);
});
