import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { ArabicText } from '../../../components/ArabicText';
import { Card } from '../../../components/Card';
import { PassageSkeleton } from '../../../components/PassageSkeleton';
import { Pill } from '../../../components/Pill';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { SelectField } from '../../../components/SelectField';
import { SkeletonList } from '../../../components/SkeletonList';
import { TextField } from '../../../components/TextField';
import { useFormatters } from '../../../utils/useFormatters';
import type { VerseRangeInput } from './useVerseRangeInput';

const VERSE_FIELDS = ['firstVerse', 'lastVerse'] as const;

interface VerseRangeFieldsProps {
  input: VerseRangeInput;
  disabled?: boolean;
  /** Shown between the fields and the preview. */
  children: ReactNode;
}

/** Chooses a surah and verses, and previews their text if it fits one recording. */
export function VerseRangeFields({
  input,
  disabled = false,
  children,
}: VerseRangeFieldsProps): ReactElement {
  const { t } = useTranslation('plan');
  const { surahs, values, setValues, error } = input;

  function selectSurah(surahNumber: number): void {
    const surah = surahs.data?.find(({ number }) => number === surahNumber);
    setValues({ surahNumber, firstVerse: '1', lastVerse: String(surah?.verseCount) });
  }

  return (
    <QueryState query={surahs} skeleton={<SkeletonList rowCount={2} />}>
      {(surahList) => (
        <>
          <SelectField
            icon="book-outline"
            label={t('planItemKinds.surah')}
            options={surahList.map(({ number, name, arabicName, verseCount }) => ({
              value: number,
              label: `${number}. ${name}`,
              description: `${t('units.verses', { count: verseCount })} · ${arabicName}`,
            }))}
            value={values.surahNumber}
            onChange={selectSurah}
            disabled={disabled}
          />
          <Row gap="md" style={styles.verseFields}>
            {VERSE_FIELDS.map((field) => (
              <TextField
                key={field}
                label={t(`verses.${field}`)}
                value={values[field]}
                onChangeText={(text) => setValues({ ...values, [field]: text.replace(/\D/g, '') })}
                error={error?.field === field ? error.message : undefined}
                disabled={disabled || values.surahNumber === null}
                inputMode="numeric"
                maxLength={3}
                selectTextOnFocus
                style={styles.flexible}
              />
            ))}
          </Row>
          {children}
          {input.range && (
            <QueryState compact query={input.preview} skeleton={<PassageSkeleton />}>
              {(preview) => <PassagePreview preview={preview} />}
            </QueryState>
          )}
        </>
      )}
    </QueryState>
  );
}

function PassagePreview({
  preview,
}: {
  preview: Schemas['VerseRangePreview'];
}): ReactElement | null {
  const { t } = useTranslation('plan');
  const { formatDuration } = useFormatters();
  const [part] = preview.parts;
  if (!preview.passage || !part) return null;

  return (
    <Card variant="paper">
      <Row>
        <AppText role="heading" variant="bodyStrong" style={styles.flexible}>
          {part.title}
        </AppText>
        <Pill
          tone="brand"
          icon="time-outline"
          label={t('verses.duration', { duration: formatDuration(part.estimatedDurationSec) })}
        />
      </Row>
      <ArabicText {...preview.passage} layout="flow" />
    </Card>
  );
}

const styles = StyleSheet.create({
  verseFields: { alignItems: 'flex-start' },
  flexible: { flex: 1 },
});
