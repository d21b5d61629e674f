import { useTranslation } from 'react-i18next';

/** Returns a function that formats a position in a file: "Sayfa1, 12. satır". It may be empty. */
export function useRowLocation(): (location: { sheet?: unknown; row?: unknown }) => string {
  const { t } = useTranslation('roster');
  return ({ sheet, row }) =>
    [typeof sheet === 'string' && sheet, typeof row === 'number' && t('file.row', { row })]
      .filter(Boolean)
      .join(', ');
}
