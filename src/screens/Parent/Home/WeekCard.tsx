import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { ProgressRing } from '../../../components/ProgressRing';
import { Row } from '../../../components/Row';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { makeStyles } from '../../../context/ThemeContext';
import { useFormatters } from '../../../utils/useFormatters';

export function WeekCard({ overview }: { overview: Schemas['ChildOverview'] }): ReactElement {
  const { t } = useTranslation('parent');
  const styles = useStyles();
  const { planEntries, rankProgress, kumbaraTotal, week, today } = overview;
  const passedCount = planEntries.filter((entry) => entry.status === 'passed').length;
  const rankLabel = t('home.rankAndPoints', {
    rank: t(`ranks.${rankProgress.rank.key}`),
    points: t('units.points', { count: rankProgress.points }),
  });
  const isNarrow = useIsNarrowScreen();
  const pills = (
    <Row wrap gap="xs" style={!isNarrow && styles.pills}>
      <Pill tone="green" label={rankLabel} />
      <Pill tone="violet" label={t('home.kumbaraTotal', { total: kumbaraTotal })} />
    </Row>
  );

  return (
    <Card variant="feature">
      <Row gap="lg">
        <ProgressRing
          progress={passedCount / Math.max(planEntries.length, 1)}
          text={`${passedCount}/${planEntries.length}`}
          label={t('week.planProgress')}
        />
        <View style={styles.texts}>
          <WeekHeadline {...week} />
          {!isNarrow && pills}
        </View>
      </Row>
      {isNarrow && pills}
      <Divider />
      <Row gap="xxs">
        {week.days.map((day) => (
          <WeekDay key={day.date} {...day} isToday={day.date === today} />
        ))}
      </Row>
    </Card>
  );
}

function WeekHeadline({ passedItemCount, days }: Schemas['StudyWeek']) {
  const { t } = useTranslation('parent');
  const dayCount = days.filter((day) => day.hasStudied).length;
  const minutes = days.reduce((total, day) => total + day.minutes, 0);

  function getTitle(): string {
    if (passedItemCount > 0) return t('week.passed', { count: passedItemCount });
    return t(dayCount > 0 ? 'week.studying' : 'week.notStarted');
  }

  function getSubtitle(): string {
    if (dayCount === 0) return t('week.encouragement');
    return t(minutes > 0 ? 'week.studiedDaysAndMinutes' : 'week.studiedDays', {
      days: t('units.days', { count: dayCount }),
      minutes: t('units.minutes', { count: minutes }),
    });
  }

  return (
    <>
      <AppText role="heading" variant="heading">
        {getTitle()}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {getSubtitle()}
      </AppText>
    </>
  );
}

interface WeekDayProps {
  date: string;
  hasStudied: boolean;
  isToday: boolean;
}

function WeekDay({ date, hasStudied, isToday }: WeekDayProps) {
  const { t } = useTranslation('parent');
  const styles = useStyles();
  const { formatDay, formatWeekday } = useFormatters();
  const label = t(hasStudied ? 'week.dayStudied' : 'week.dayNotStudied', { day: formatDay(date) });

  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <View style={[styles.dayMark, isToday && styles.todayMark, hasStudied && styles.studiedMark]}>
        {hasStudied && <Icon name="checkmark" size={16} color="green" />}
      </View>
      <AppText
        compact
        variant={isToday ? 'smallStrong' : 'small'}
        color={isToday ? 'accent' : 'textSecondary'}
      >
        {formatWeekday(date)}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  texts: { flex: 1 },
  pills: { marginTop: 6 },
  day: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  dayMark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  todayMark: { borderColor: colors.brandBorder },
  studiedMark: { borderColor: tones.green.solid, backgroundColor: tones.green.tint },
}));
