import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { BADGE_ILLUSTRATIONS } from '../../components/useRewardDisplay';
import { useFormatters } from '../../utils/useFormatters';

/** A badge's rule, with the day it was earned or the progress toward it. */
export function BadgeRow({ badge }: { badge: Schemas['BadgeProgress'] }): ReactElement {
  const { t } = useTranslation('journey');
  const { formatShortDate } = useFormatters();
  const { badgeKey, value, target, awardedAt } = badge;
  const name = t(`badges.${badgeKey}.name`);

  return (
    <ListRow
      leading={<Illustration name={BADGE_ILLUSTRATIONS[badgeKey]} size={44} muted={!awardedAt} />}
      title={name}
      subtitle={t(`badges.${badgeKey}.rule`)}
      status={
        awardedAt ? (
          <Pill tone="green" icon="checkmark" label={formatShortDate(awardedAt)} />
        ) : (
          <Pill tone={value > 0 ? 'brand' : 'neutral'} label={`${value}/${target}`} />
        )
      }
    >
      {!awardedAt && value > 0 && <ProgressBar progress={value / target} label={name} />}
    </ListRow>
  );
}
