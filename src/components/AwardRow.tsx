import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { useFormatters } from '../utils/useFormatters';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';
import { useRewardDisplay } from './useRewardDisplay';

interface AwardRowProps extends Pick<ListRowProps, 'card' | 'onPress'> {
  award: Schemas['Award'];
}

export function AwardRow({ award, ...rowProps }: AwardRowProps): ReactElement {
  const { formatDay } = useFormatters();
  const getRewardDisplay = useRewardDisplay();
  const { illustration, caption, title } = getRewardDisplay(award);
  const description = award.type === 'medal' ? award.challengeTitle : caption;

  return (
    <ListRow
      leading={<IconTile illustration={illustration} tone="amber" />}
      title={title}
      subtitle={`${description} · ${formatDay(award.awardedAt)}`}
      {...rowProps}
    />
  );
}
