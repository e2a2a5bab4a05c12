import { collection } from '../../src/content/collection';

/** Solves a question from its displayed text and the collection, without the app's quiz code. */
export function isSolution(prompt: string, option: string): boolean {
  return collection.poems.some(({ lines, poet }) => {
    if (prompt.includes('什么')) return lines.includes(prompt.replace('什么', option));
    return lines.includes(prompt) && [poet, lines[lines.indexOf(prompt) + 1]].includes(option);
  });
}
