import { act, screen } from '@testing-library/react-native';
import { createFakeSpeech, ENGLISH_VOICE, MANDARIN_VOICE } from '../fakes/createFakeSpeech';
import { advanceTime, changeAppState, launchFreshApp, repeatTap, tapButton } from '../support/app';
import { openPoem } from '../support/flows';
import { getButton } from '../support/queries';

const MISSING_VOICE_HINT = 'Add a Chinese voice in system settings.';
const SLOW_QUERY_MS = 8000;

let speech;

beforeEach(() => {
  speech = createFakeSpeech();
});

function queryVoicesSlowly() {
  return new Promise((resolve) => setTimeout(resolve, SLOW_QUERY_MS, [MANDARIN_VOICE]));
}

async function openReader() {
  await launchFreshApp({ speech });
  await openPoem('咏鹅');
}

async function startListening() {
  await openReader();
  await tapButton('Listen');
}

describe('voice query', () => {
  it('does not run at launch', async () => {
    jest.spyOn(speech, 'getAvailableVoicesAsync');
    await launchFreshApp({ speech });
    expect(speech.getAvailableVoicesAsync).not.toHaveBeenCalled();
  });

  it('disables the speaker without a Chinese voice', async () => {
    speech.voices = [ENGLISH_VOICE];
    await openReader();
    expect(getButton('Listen')).toBeDisabled();
  });

  it.each([
    ['is empty', async () => []],
    ['rejects', () => Promise.reject(new Error('Engine failure'))],
    ['never settles', () => new Promise(() => {})],
  ])('shows the hint within 3 s when the result %s', async (_, getAvailableVoicesAsync) => {
    speech.getAvailableVoicesAsync = getAvailableVoicesAsync;
    await openReader();
    await advanceTime(3000);
    expect(screen.getByText(MISSING_VOICE_HINT)).toBeOnTheScreen();
  });

  it('shows no hint while it is pending', async () => {
    speech.getAvailableVoicesAsync = () => new Promise(() => {});
    await openReader();
    await advanceTime(2900);
    expect(screen.queryByText(MISSING_VOICE_HINT)).toBeNull();
  });

  it('keeps the voice when a later query rejects', async () => {
    await openReader();
    speech.getAvailableVoicesAsync = () => Promise.reject(new Error('Engine failure'));
    await tapButton('Meaning');
    expect(getButton('Listen')).toBeEnabled();
  });

  it('runs again after an empty first result', async () => {
    jest.spyOn(speech, 'getAvailableVoicesAsync').mockResolvedValueOnce([]);
    await openReader();
    await advanceTime(1000);
    expect(getButton('Listen')).toBeEnabled();
  });

  it('accepts a result after the timeout', async () => {
    speech.getAvailableVoicesAsync = queryVoicesSlowly;
    await openReader();
    await advanceTime(SLOW_QUERY_MS);
    expect(getButton('Listen')).toBeEnabled();
  });

  it('finds a voice that was installed while the app was in the background', async () => {
    speech.voices = [ENGLISH_VOICE];
    await openReader();
    await changeAppState('background');
    speech.voices = [MANDARIN_VOICE];
    await changeAppState('active');
    expect(getButton('Listen')).toBeEnabled();
  });

  it('detects a voice that was removed while the app was in the background', async () => {
    await startListening();
    await changeAppState('background');
    speech.voices = [ENGLISH_VOICE];
    await changeAppState('active');
    expect(getButton('Listen')).toBeDisabled();
  });
});

describe('utterance', () => {
  it('names the language, the voice and a slow rate', async () => {
    await startListening();
    expect(speech.activeCall.options).toMatchObject({
      language: 'zh-CN',
      voice: MANDARIN_VOICE.identifier,
      rate: 0.8,
    });
  });

  it('substitutes a homophone for a polyphonic character', async () => {
    await startListening();
    expect(speech.activeCall.text).toContain('驱项向天歌');
  });

  it.each(['Next poem', 'Meaning'])('stops on a tap on "%s"', async (buttonName) => {
    await startListening();
    await tapButton(buttonName);
    expect(speech.activeCall).toBeNull();
  });

  it('is replaced by the first line when Recite opens', async () => {
    await startListening();
    await tapButton('Recite');
    expect(speech.activeCall.text).toBe('鹅，鹅，鹅，');
  });

  it('does not start when the voice is found while the app is in the background', async () => {
    speech.getAvailableVoicesAsync = queryVoicesSlowly;
    await openReader();
    await tapButton('Recite');
    await changeAppState('background');
    await advanceTime(SLOW_QUERY_MS);
    expect(speech.calls).toEqual([]);
  });

  it('stops in the background', async () => {
    await startListening();
    await changeAppState('background');
    expect(speech.activeCall).toBeNull();
  });

  it('continues after a double tap on the speaker', async () => {
    await startListening();
    await repeatTap(getButton('Stop'));
    expect(speech.activeCall).not.toBeNull();
  });
});

describe('speaker button', () => {
  it.each(['onDone', 'onStopped', 'onError'])('resets on %s', async (callbackName) => {
    await startListening();
    act(() => speech.activeCall.options[callbackName]());
    expect(getButton('Listen')).toBeEnabled();
  });

  it('resets after 5 s when speech never starts', async () => {
    speech.speak = () => {};
    await startListening();
    await advanceTime(5000);
    expect(getButton('Listen')).toBeEnabled();
  });

  it('stays a stop button after 5 s when speech has started', async () => {
    await startListening();
    await advanceTime(6000);
    expect(getButton('Stop')).toBeEnabled();
  });

  it('resets when speech never ends', async () => {
    speech.speak = (_, options) => options.onStart();
    await startListening();
    await advanceTime(90_000);
    expect(getButton('Listen')).toBeEnabled();
  });

  it('resets when speak throws', async () => {
    speech.speak = () => {
      throw new Error('Engine failure');
    };
    await startListening();
    expect(getButton('Listen')).toBeEnabled();
  });

  it('resets when stop rejects', async () => {
    speech.stop = () => Promise.reject(new Error('Engine failure'));
    await startListening();
    await tapButton('Stop');
    expect(getButton('Listen')).toBeEnabled();
  });

  it('ignores a late onDone of a cancelled utterance', async () => {
    await startListening();
    await tapButton('Stop');
    await tapButton('Listen');
    act(() => speech.calls[0].options.onDone());
    expect(getButton('Stop')).toBeEnabled();
  });
});
