import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../api/types';
import { sizes, spacing } from '../theme';
import { toCalendarDate } from '../utils/calendarDate';
import { useFormatters } from '../utils/useFormatters';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface GoalRowProps {
  goal: Schemas['Goal'];
  /** Without both handlers the row is read-only. */
  onToggle?: () => void;
  onEdit?: () => void;
}

export function GoalRow({ goal, onToggle, onEdit }: GoalRowProps): ReactElement {
  const { t } = useTranslation('journey');
  const indicator = (
    <Icon
      name={goal.done ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={goal.done ? 'green' : 'textMuted'}
    />
  );

  if (!onToggle || !onEdit) {
    return (
      <Row gap="xs">
        <View style={styles.indicator}>{indicator}</View>
        <GoalTexts goal={goal} />
      </Row>
    );
  }

  return (
    <Row gap="xs">
      <AppPressable
        role="checkbox"
        aria-checked={goal.done}
        aria-label={goal.title}
        onPress={onToggle}
        style={styles.indicator}
      >
        {indicator}
      </AppPressable>
      <AppPressable accessibilityHint={t('goals.editTitle')} onPress={onEdit} style={styles.body}>
        <GoalTexts goal={goal} />
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </AppPressable>
    </Row>
  );
}

function GoalTexts({ goal: { title, targetDate, done } }: GoalRowProps) {
  const { t } = useTranslation('journey');
  const { formatDay } = useFormatters();

  function getSubtitle(): string | null {
    if (done) return t('goals.done');
    if (!targetDate) return null;
    const date = formatDay(targetDate);
    return targetDate < toCalendarDate(new Date()) ? t('goals.overdue', { date }) : date;
  }

  const subtitle = getSubtitle();
  return (
    <View style={styles.texts}>
      <AppText variant="bodyStrong" color={done ? 'textMuted' : 'text'} style={done && styles.done}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, minHeight: sizes.button, justifyContent: 'center', paddingVertical: 10 },
  done: { textDecorationLine: 'line-through' },
});
