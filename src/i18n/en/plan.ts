import { MAX_RECORDING_MINUTES } from '../../api/sharedLimits';
import type { plan as turkish } from '../tr/plan';

export const plan: typeof turkish = {
  settings: {
    title: 'Class settings',
    planTitle: 'Grade {{grade}} plan',
    shared_one:
      'Every grade {{grade}} class of the school shares this plan. You can switch an item off for this class only.',
    shared_other:
      'The {{count}} classes of grade {{grade}} share this plan. You can switch an item off for this class only.',
    missingAudio_one: '{{count}} item has no reference audio',
    missingAudio_other: '{{count}} items have no reference audio',
    missingAudioHint: 'Open an item to record it or upload a file.',
    emptyTitle: 'The plan is empty',
    emptyMessage: 'Add a surah, verses or a prayer, and students can start at once.',
  },
  passingGrade: {
    title: 'Passing grade',
    hint: 'Minimum to pass',
    effect: 'A change affects new grades only. Items that were passed stay passed.',
  },
  mood: {
    title: 'Show moods to parents',
    hidden: 'Only teachers for now',
    visible: "They see the day's mood, never the note",
    confirmTitle: 'Show moods to parents?',
    confirmMessage:
      "Parents will see the moods that their child picks from now on, but not earlier days or the child's notes. Students are told that their parents will see the answer.",
    confirm: 'Show to parents',
  },
  add: {
    title: 'Add an item',
    scope: 'For every grade {{grade}} class',
    quran: { title: 'Surah or verses', hint: 'Choose a surah and a verse range' },
    catalog: { title: 'Prayer catalog', hint: 'Ritual and daily prayers' },
    typed: { title: 'New prayer', hint: 'Type the Arabic with its vowel marks' },
    submit: 'Add to the plan',
    added: 'Added to the plan',
    inPlan: 'In the plan',
  },
  verses: {
    firstVerse: 'First verse',
    lastVerse: 'Last verse',
    outOfRange: 'Must be from {{min}} to {{max}}.',
    emptyTitle: 'Choose a surah',
    emptyMessage: 'You will see the verses here before you add them.',
    duration: 'About {{duration}}',
    alreadyInPlan: 'These verses are already in the plan.',
    partsTitle: 'Divided into {{partCount}} parts',
    partsMessage: `A recitation lasts at most ${MAX_RECORDING_MINUTES} minutes. Choose the parts to add.`,
    addParts: 'Add {{partCount}} parts to the plan',
  },
  prayer: {
    name: 'Name of the prayer',
    text: 'Arabic text',
    textHint: 'Include the vowel marks. Put what is said in one breath on one line.',
    reading: 'Transliteration (optional)',
    readingHint: 'Write one line for each line of the Arabic.',
    turkishMeaning: 'Turkish meaning (optional)',
    englishMeaning: 'English meaning (optional)',
    checkWord: 'Check this word: {{word}}',
  },
  edit: {
    title: 'Edit item',
    name: 'Name in the plan',
    textFixed: 'This item has recitations, so its Arabic text can no longer change.',
    rangeTooLong:
      'This range does not fit a 5-minute recitation. Shorten it, and add the rest as another item.',
  },
  order: {
    open: 'Reorder',
    title: 'Reorder the plan',
    hint: 'Every class of the grade sees this order',
    moveUp: 'Move {{title}} up',
    moveDown: 'Move {{title}} down',
    save: 'Save the order',
  },
  item: {
    title: 'Plan item',
    disabled: 'Off for this class',
    switchTitle: 'Show in {{className}}',
    switchHint: 'Other classes are not affected',
    removedTitle: 'This item is no longer in the plan',
    removedMessage: 'Go back to the class settings for the current plan.',
  },
  archive: {
    title: 'Archived',
    action: 'Archive',
    hint: 'Recitations and points are kept',
    confirmTitle: 'Archive this item?',
    confirmMessage:
      'Archiving takes it out of the plan of every grade {{grade}} class and keeps recitations and points. You can restore it at any time.',
    archived: 'Archived',
    noticeTitle: 'This item is archived',
    noticeMessage: 'No class sees it in its plan.',
    restore: 'Restore to the plan',
    restored: 'Restored to the plan',
  },
  deletion: {
    sectionTitle: 'Remove from the plan',
    action: 'Delete permanently',
    confirmTitle: 'Delete this item?',
    confirmMessage:
      'It is deleted with its reference audio for every grade {{grade}} class. This cannot be undone.',
    blockedTitle: 'This item cannot be deleted',
    hasRecitations: 'Students have recitations of it.',
    hasCoStudies: 'Parents have recorded studying it with their children.',
  },
  audio: {
    title: 'Reference audio',
    statuses: {
      missing: 'No audio',
      pending: 'Checking',
      matched: 'Ready',
      mismatched: 'Mismatch',
      failed: 'Unchecked',
    },
    emptyTitle: 'No reference audio yet',
    emptyMessage: `Students memorize by listening. Record yourself, or upload an mp3, m4a or wav file of up to ${MAX_RECORDING_MINUTES} minutes.`,
    record: 'Record',
    recordAgain: 'Re-record',
    upload: 'Upload',
    reciter: 'Recited by {{name}}',
    fromFile: 'Added from a file',
    synthetic: 'Synthetic voice · Not a model of tajweed',
    saved: 'Reference audio saved',
    replaceTitle: 'Replace the reference audio?',
    replaceMessage:
      'The current recording is deleted, and every class of the grade hears the new one.',
    removeTitle: 'Remove the reference audio?',
    removeMessage:
      'It is deleted for every class of the grade. Students can still practise from the text.',
    leaveTitle: 'The upload is still running',
    leaveMessage: 'If you leave now, the file is not saved.',
  },
  alignment: {
    pending: { title: 'Comparing with the text', message: 'Students can already listen to it.' },
    matched: { title: 'Matches the text', message: 'Students see each word as it is read.' },
    partlyMatched: {
      title: 'Mostly matches the text',
      message: 'The words marked below were not heard. Please listen once.',
    },
    mismatched: {
      title: 'Does not match the text',
      message:
        'It may be another passage, skip a part or be silent. Students can hear this recording, so replace it if it is wrong.',
    },
    failed: {
      title: 'Could not be checked',
      message: 'Students can listen, but words are not highlighted.',
    },
    retry: 'Check again',
  },
  recorder: {
    subtitle: 'Record the reference audio',
    hint: `Recite clearly, in a quiet place. Up to ${MAX_RECORDING_MINUTES} minutes.`,
    start: 'Start recording',
    save: 'Use this recording',
    discard: 'Delete recording',
    discardTitle: 'Delete this recording?',
    discardMessage: 'It has not been uploaded, and cannot be recovered.',
  },
};
