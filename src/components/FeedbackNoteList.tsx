import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useReaderContext } from '../i18n/useReaderContext';
import { wordMarkTones } from '../theme';
import { groupErrors, isVerseMissed, isWordError, type NoteGroup } from '../utils/feedbackNotes';
import { useVerseLabel } from '../utils/useVerseLabel';
import { toWordRange, type WordRange } from '../utils/verses';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

const COLLAPSED_WORD_GROUP_COUNT = 4;

const ICONS: Record<Schemas['FeedbackNote'] | Schemas['FeedbackStrength'], IconName> = {
  wordNotHeard: 'remove-circle',
  wordSoundedDifferent: 'swap-horizontal',
  extraWord: 'add-circle',
  shortMeddMuttasil: 'resize',
  shortMeddLazim: 'resize',
  shortMeddMunfasil: 'resize',
  shortGunne: 'pulse',
  tempoFast: 'speedometer',
  tempoSlow: 'speedometer',
  tempoUneven: 'speedometer',
  tempoEven: 'speedometer',
  longHesitation: 'hourglass',
  pauseInsideVerse: 'pause-circle',
  pausesDifferFromReference: 'pause-circle',
  pausesMatchReference: 'pause-circle',
  pitchDiffersFromReference: 'analytics',
  pitchMatchesReference: 'analytics',
};

interface FeedbackNoteListProps {
  errors: readonly Schemas['FeedbackError'][];
  strengths: readonly Schemas['FeedbackStrength'][];
  verses: readonly Schemas['Verse'][];
  /** Adds a play button to each note that concerns particular words. */
  onPlayWords?: (words: WordRange) => void;
}

type NoteRowProps = Pick<FeedbackNoteListProps, 'verses' | 'onPlayWords'> & { group: NoteGroup };

/** An added word lies between its `wordIndex` and the word before that. */
function getAffectedWords({ type, wordIndexes }: NoteGroup): WordRange {
  const range = toWordRange(wordIndexes);
  return type === 'addedWord' ? { ...range, firstWordIndex: range.firstWordIndex - 1 } : range;
}

function NoteRow({ group, verses, onPlayWords }: NoteRowProps): ReactElement {
  const { t } = useTranslation('feedback');
  const context = useReaderContext();
  const formatVerseLabel = useVerseLabel(verses);
  const { type, note, verseIndex, wordIndexes } = group;
  const verse = verseIndex === null ? undefined : verses[verseIndex];
  const location = verseIndex === null ? null : formatVerseLabel(verseIndex);

  function getTitle(): string {
    if (verse && isVerseMissed(group, verse)) {
      return t(verse.number === null ? 'notes.lineNotHeard' : 'notes.verseNotHeard', { context });
    }
    return t(`notes.${note}`, { context, count: wordIndexes.length });
  }

  function getSubtitle(): string | null {
    if (note === 'wordNotHeard' || note === 'wordSoundedDifferent' || note === 'extraWord') {
      return location;
    }
    const hint = t(`hints.${note}`, { context });
    return location ? `${location} · ${hint}` : hint;
  }

  return (
    <ListRow
      icon={ICONS[note]}
      tone={wordMarkTones[type]}
      title={getTitle()}
      subtitle={getSubtitle()}
      action={
        onPlayWords &&
        location !== null && (
          <IconButton
            variant="tinted"
            icon="volume-high"
            label={t('playNote', { location })}
            onPress={() => onPlayWords(getAffectedWords(group))}
          />
        )
      }
    />
  );
}

/** The assistant's notes, one row per note and verse, followed by its praise. */
export function FeedbackNoteList({
  errors,
  strengths,
  ...rowProps
}: FeedbackNoteListProps): ReactElement | null {
  const { t } = useTranslation('feedback');
  const context = useReaderContext();
  const [isExpanded, setIsExpanded] = useState(false);
  if (errors.length === 0 && strengths.length === 0) return null;

  const groups = groupErrors(errors, rowProps.verses);
  const wordGroups = groups.filter(isWordError);
  const adviceGroups = groups.filter((group) => !isWordError(group));
  const shownWordGroups = isExpanded ? wordGroups : wordGroups.slice(0, COLLAPSED_WORD_GROUP_COUNT);
  const hiddenCount = wordGroups.length - shownWordGroups.length;
  const renderGroup = (group: NoteGroup) => <NoteRow key={group.key} group={group} {...rowProps} />;

  return (
    <ListGroup>
      {shownWordGroups.map(renderGroup)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('showMoreNotes', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {adviceGroups.map(renderGroup)}
      {strengths.map((strength) => (
        <ListRow
          key={strength}
          icon={ICONS[strength]}
          tone="green"
          title={t(`notes.${strength}`, { context })}
          subtitle={t(`hints.${strength}`)}
        />
      ))}
    </ListGroup>
  );
}
