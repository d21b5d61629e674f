import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { Row } from '../../components/Row';
import { makeStyles } from '../../context/ThemeContext';

interface VirtueGridProps {
  virtues: Schemas['Kumbara']['virtues'];
  selectedVirtue: Schemas['Virtue'] | undefined;
  /** Receives undefined when the selected virtue is pressed again. */
  onSelect: (virtue: Schemas['Virtue'] | undefined) => void;
}

export function VirtueGrid({ virtues, selectedVirtue, onSelect }: VirtueGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row wrap>
      {virtues.map(({ virtue, points }) => (
        <AppPressable
          key={virtue}
          role="checkbox"
          aria-checked={virtue === selectedVirtue}
          aria-label={`${t(`virtues.${virtue}`)}, ${t('units.points', { count: points })}`}
          onPress={() => onSelect(virtue === selectedVirtue ? undefined : virtue)}
          style={[styles.tile, virtue === selectedVirtue && styles.selectedTile]}
        >
          <Row>
            <Illustration name={virtue} size={32} muted={points === 0} />
            <AppText compact variant="title" color={points === 0 ? 'textMuted' : 'violet'}>
              {points}
            </AppText>
          </Row>
          <AppText compact variant="small" align="center">
            {t(`virtues.${virtue}`)}
          </AppText>
        </AppPressable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing, tones }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedTile: { borderColor: tones.violet.solid, backgroundColor: tones.violet.tint },
}));
