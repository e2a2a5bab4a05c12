import { LOCALES } from '../src/content/types';
import { createSeededRandom } from '../src/domain/random';
import { createDeviceServices } from '../src/services/createDeviceServices';
import type { Services } from '../src/services/Services';
import { createFakeMail } from '../test/fakes/createFakeMail';
import { createFakeSpeech, ENGLISH_VOICE, MANDARIN_VOICE } from '../test/fakes/createFakeSpeech';
import { loadScenario } from './scenarios';

/** Starts from the device services and replaces those that the URL `parameters` name. */
export async function createPreviewServices(parameters: URLSearchParams): Promise<Services> {
  const services = createDeviceServices();
  services.mail = createFakeMail(parameters.get('mail') !== 'unavailable');
  services.locale =
    LOCALES.find((locale) => locale === parameters.get('locale')) ?? services.locale;

  if (parameters.get('speech') !== 'system') {
    const voices = parameters.get('speech') === 'missing' ? [ENGLISH_VOICE] : [MANDARIN_VOICE];
    services.speech = createFakeSpeech(voices, (text) => console.log(`speech: ${text}`));
  }
  if (parameters.has('seed')) services.random = createSeededRandom(Number(parameters.get('seed')));

  const scenarioName = parameters.get('scenario');
  return scenarioName ? { ...services, ...(await loadScenario(scenarioName)) } : services;
}
