import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ChipRow } from '../../../components/ChipRow';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryList';
import { SkeletonList } from '../../../components/SkeletonList';
import { useRosterPreviewRows } from '../../../hooks/useRosterImport';
import { useFormatters } from '../../../utils/useFormatters';
import { DecisionRow } from './DecisionRow';
import { PreviewRow } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';
import {
  countSelectedRows,
  createRowSelection,
  isDecisionSection,
  isRowSelected,
  setRowSelected,
  type ImportDecisions,
  type RowSelection,
} from './rowSelection';

type Section = Schemas['RosterPreviewSection'];

interface PreviewBrowserProps {
  rosterImport: Schemas['RosterImport'];
  /** The sections that have rows. */
  sections: [Section, ...Section[]];
  decisions: ImportDecisions;
  onChangeDecisions: (decisions: ImportDecisions) => void;
}

/** Pages through one section of a preview at a time. */
export function PreviewBrowser({
  rosterImport,
  sections,
  decisions,
  onChangeDecisions,
}: PreviewBrowserProps): ReactElement {
  const { t } = useTranslation('roster');
  const { formatNumber } = useFormatters();
  const { counts } = rosterImport;
  const [section, setSection] = useState(sections[0]);
  const rows = useRosterPreviewRows(rosterImport, section);
  const selection = isDecisionSection(section) ? decisions[section] : null;
  const setSelection = (value: RowSelection) =>
    onChangeDecisions({ ...decisions, [section]: value });

  return (
    <QueryList
      query={rows}
      getItems={(items) => items}
      getKey={({ rowIndex }) => `${section}:${rowIndex}`}
      renderItem={(row) =>
        selection ? (
          <DecisionRow
            row={row}
            isSelected={isRowSelected(selection, row.rowIndex)}
            onChange={(isSelected) =>
              setSelection(setRowSelected(selection, row.rowIndex, isSelected))
            }
          />
        ) : (
          <PreviewRow row={row} section={section} />
        )
      }
      header={
        <>
          <PreviewSummary counts={counts} />
          <ChipRow
            options={sections.map((value) => ({
              value,
              label: `${t(`sections.${value}.label`)} (${formatNumber(counts[value])})`,
            }))}
            value={section}
            onChange={setSection}
          />
          <Notice
            tone={selection ? 'amber' : 'blue'}
            message={t(`sections.${section}.description`)}
          />
          {selection && counts[section] > 1 && (
            <CheckboxRow
              card
              title={t(section === 'missing' ? 'form.selectAll' : 'pair.allSameStudent')}
              checked={countSelectedRows(selection, counts[section]) === counts[section]}
              onChange={(isChecked) => setSelection(createRowSelection(isChecked))}
            />
          )}
        </>
      }
      // A section is empty only while an applied or recomputed preview is being refetched.
      empty={<SkeletonList rowCount={2} />}
    />
  );
}
