import type { Sticker } from '../content/types';
import { englishDocuments } from './documents/en';

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export const en = {
  common: {
    back: 'Back',
    close: 'Close',
    saveError: 'Could not save',
    formatDate: (date: Date): string =>
      date.toLocaleDateString('en', { year: 'numeric', month: 'short', day: 'numeric' }),
  },
  speech: {
    listen: 'Listen',
    stop: 'Stop',
    missingVoice: 'Add a Chinese voice in system settings.',
  },
  levels: { basic: 'Basic', advanced: 'Advanced', all: 'All' },
  modes: {
    couplet: 'Finish the couplet',
    blank: 'Fill the blank',
    author: 'Who wrote it',
    mixed: 'Mixed',
  },
  poemStatuses: { new: 'New', read: 'Read', learning: 'Learning', known: 'Known by heart' },
  shore: {
    play: 'Play',
    today: 'Today',
    learning: 'Keep learning',
    review: 'Review',
  },
  reader: {
    meaning: 'Meaning',
    recite: 'Recite',
    previousPoem: 'Previous poem',
    nextPoem: 'Next poem',
    words: 'Words to know',
    poet: 'The poet',
  },
  recite: {
    steps: { repeat: 'Repeat', half: 'Hide some', initials: 'Hide more', check: 'Test me' },
    instructions: {
      repeat: 'Listen, then say the line yourself.',
      mask: 'Say the poem. Tap a box to peek.',
      check: 'Tap the characters in order.',
    },
    silentRepeatInstruction: 'Read the gold line out loud.',
    nextLine: 'Next line',
    hiddenCharacter: 'Show hidden character',
    incorrectCharacter: 'Not that one. Try another.',
    passed: 'You know it by heart!',
    formatNextReview: (date: string): string => `Say it again on ${date}.`,
    failed: 'Good effort!',
    formatPracticeHint: (lineNumbers: number[]): string =>
      `Practise ${lineNumbers.length === 1 ? 'line' : 'lines'} ${lineNumbers.join(', ')}, then try again.`,
    practise: 'Practise',
    tryAgain: 'Try again',
    done: 'Done',
  },
  playMenu: {
    title: 'Play',
    formatLevel: (level: string, poemCount: number): string =>
      `Level: ${level} · ${formatCount(poemCount, 'poem')}`,
    examples: {
      couplet: '床前明月光 → ？',
      blank: '白日依＿尽',
      author: '李白？杜甫？',
      mixed: 'A little of each',
    },
  },
  quiz: {
    leave: 'Leave round',
    next: 'Next',
    instructions: {
      couplet: 'Which line comes next?',
      blank: 'Which character is missing?',
      author: 'Who wrote this line?',
    },
    correctFeedback: 'That’s right!',
    incorrectFeedback: 'Good try! Look for the tick.',
    formatCorrection: (answer: string): string => `Good try! The answer is ${answer}`,
    answerLabels: { correct: 'Right answer', incorrect: 'You chose' },
  },
  result: {
    messages: {
      perfect: 'Every one right!',
      high: 'Wonderful!',
      medium: 'Well done!',
      low: 'Good try!',
    },
    formatScore: (correctCount: number, questionCount: number): string =>
      `${correctCount} out of ${questionCount} right.`,
    playAgain: 'Play again',
    reviewMistakes: 'Review mistakes',
    home: 'Home',
  },
  mistakes: {
    title: 'Mistakes',
    empty: 'No mistakes yet — go play!',
    clear: 'Got it',
  },
  stickers: {
    title: 'Stickers',
    newSticker: 'New sticker',
    getName: (sticker: Sticker): string => sticker.englishName,
    formatLocked: (order: number): string => `Sticker ${order}, not earned yet`,
    formatRemaining: (answerCount: number): string =>
      `${formatCount(answerCount, 'more right answer')} to go`,
    nextSticker: 'Next sticker',
    complete: 'You have them all!',
    openPoem: 'Read the poem',
  },
  parentGate: {
    title: 'For grown-ups',
    instruction: 'Answer this to open Settings.',
    deleteDigit: 'Delete',
    submit: 'OK',
  },
  settings: {
    title: 'Settings',
    level: 'Level',
    levelDescriptions: {
      basic: 'mostly five-character quatrains',
      advanced: 'seven-character and longer',
      all: 'the whole collection',
    },
    formatLevelHint: (poemCount: number, description: string): string =>
      `${poemCount} poems: ${description}. Quizzes follow from the next round.`,
    progress: 'Progress',
    poemsRead: 'Poems read',
    roundsPlayed: 'Rounds played',
    accuracy: 'Accuracy',
    formatKnownCount: (poemCount: number): string => `${poemCount} by heart`,
    about: 'About',
  },
  reset: {
    action: 'Reset progress',
    dialog: {
      title: 'Reset all progress?',
      message:
        'Stars, seals, stickers, mistakes and scores will be deleted for good. The level stays as it is.',
      confirm: 'Reset',
      cancel: 'Cancel',
    },
    done: 'Progress has been reset.',
  },
  poemProgress: {
    title: 'Poem by poem',
    hint: 'A poem is known by heart once your child passes the last step of Recite.',
    formatGrade: (grade: number): string => `Grade ${grade}`,
    reviewDue: 'Review due today',
    formatNextReview: (date: string): string => `Next review: ${date}`,
    checkPassed: 'Passed the last test',
    checkFailed: 'Did not pass the last test',
    missedLines: 'Lines missed',
  },
  report: {
    title: 'Report & Complaint',
    category: 'Category',
    categories: {
      content_error: 'Content error',
      pinyin_error: 'Pinyin error',
      audio_issue: 'Audio issue',
      other: 'Other',
    },
    textLabel: 'What happened?',
    placeholder: 'Name the poem and the line, if you can.',
    blankText: 'Write a few words to submit.',
    formatTooLong: (excessCount: number): string =>
      `Too long. Remove ${formatCount(excessCount, 'character')}.`,
    hint: 'Submit saves the report on this device and opens your mail app. You choose who receives it.',
    submit: 'Submit',
    saved: 'Saved on this device.',
    mailStatuses: {
      checking: 'Looking for a mail app…',
      opened: 'Finish sending it in your mail app.',
      unavailable: 'Mail unavailable; copy this text.',
    },
    copy: 'Copy text',
    copied: 'Copied',
    copyError: 'Could not copy. Press and hold the text to select it.',
    mailSubject: 'Inkshore report',
    formatMailBody: (category: string, text: string): string => `Category: ${category}\n\n${text}`,
    discardDialog: {
      title: 'Discard this report?',
      message: 'What you wrote has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep writing',
    },
  },
  renderError: {
    title: 'Oops, the ink spilled!',
    message: 'Your stars and stickers are safe.',
    retry: 'Start again',
  },
  documents: englishDocuments,
};
