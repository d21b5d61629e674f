import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import type { Tone } from '../theme';
import { useFormatters } from '../utils/useFormatters';
import type { IconName } from './Icon';
import type { IllustrationName } from './Illustration';

type Category = Schemas['MaterialCategory'];

export const CATEGORY_APPEARANCE: Record<Category, { illustration: IllustrationName; tone: Tone }> =
  {
    surah: { illustration: 'openBook', tone: 'brand' },
    recitation: { illustration: 'headphones', tone: 'violet' },
    tajweed: { illustration: 'gem', tone: 'blue' },
    hadith: { illustration: 'books', tone: 'amber' },
    prayer: { illustration: 'crescent', tone: 'violet' },
    ethics: { illustration: 'tulip', tone: 'green' },
    biography: { illustration: 'compass', tone: 'blue' },
  };

export const MATERIAL_CATEGORIES = Object.keys(CATEGORY_APPEARANCE) as Category[];

/** The icon and label of a material's file, or null if it has none. */
export function useFileDescription(
  material: Pick<Schemas['MaterialSummary'], 'file' | 'durationMs'> | undefined,
): { icon: IconName; label: string } | null {
  const { t } = useTranslation('materials');
  const { formatDuration, formatFileSize } = useFormatters();
  if (!material?.file) return null;

  return material.durationMs === null
    ? {
        icon: 'document-text',
        label: t('file.pdf', { size: formatFileSize(material.file.byteCount) }),
      }
    : {
        icon: 'volume-medium',
        label: t('file.audio', { duration: formatDuration(material.durationMs / 1000) }),
      };
}
