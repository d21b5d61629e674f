import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useStudentDescription } from '../Students/useStudentDescription';
import { useRowLocation } from './useRowLocation';

interface PreviewRowProps {
  row: Schemas['RosterPreviewRow'];
  section: Schemas['RosterPreviewSection'];
}

/** A row of a preview that needs no decision. */
export function PreviewRow({ row, section }: PreviewRowProps): ReactElement | null {
  const { t } = useTranslation('roster');
  const describeStudent = useStudentDescription();
  const formatLocation = useRowLocation();

  function describeChange(previousText: string, currentText: string): string | null {
    if (previousText !== currentText) return t('rows.previously', { previousText });
    // In these sections, a row without a visible change has a new external id.
    return section === 'changed' || section === 'classes' ? t('rows.linked') : null;
  }

  if (row.type === 'skipped') {
    const location = [formatLocation(row), row.value && `“${row.value}”`]
      .filter(Boolean)
      .join(' · ');
    return (
      <ListRow
        card
        icon="warning"
        tone="amber"
        title={row.displayName ?? t('rows.unnamed')}
        subtitle={location}
      >
        <AppText variant="caption">{t(`skipReasons.${row.reason}`)}</AppText>
      </ListRow>
    );
  }

  if (row.type === 'class') {
    const formatClass = ({ name, grade }: typeof row.incoming) =>
      `${name} · ${t('grade', { grade })}`;
    const subtitle = row.stored
      ? describeChange(formatClass(row.stored), formatClass(row.incoming))
      : t('rows.newClass');
    return <ListRow card icon="school" title={formatClass(row.incoming)} subtitle={subtitle} />;
  }

  const { stored, incoming } = row;
  if (!incoming) return null;
  const lines: (string | null)[] = [describeStudent(incoming)];
  if (stored) {
    const previousName =
      stored.displayName === incoming.displayName ? '' : `${stored.displayName} · `;
    lines.push(describeChange(previousName + describeStudent(stored), describeStudent(incoming)));
  }
  return (
    <ListRow
      card
      leading={<Avatar name={incoming.displayName} />}
      title={incoming.displayName}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}
