import { findContentErrors } from './findContentErrors';
import { loadContent } from './loadContent';

const errors = [...findContentErrors(loadContent())];
if (errors.length > 0) {
  console.error(['Content check failed:', ...errors].join('\n  '));
  process.exitCode = 1;
} else {
  console.log('Content check passed.');
}
