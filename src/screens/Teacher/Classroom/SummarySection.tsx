import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import type { IllustrationName } from '../../../components/Illustration';
import { ListGroup } from '../../../components/ListGroup';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';

interface SummarySectionProps {
  title: string;
  empty: { illustration: IllustrationName; message: string };
  onSeeAll?: () => void;
  /** The rows. */
  children: ReactElement[];
}

/** A titled group of rows on the student summary, or one line that says why it has none. */
export function SummarySection({
  title,
  empty,
  onSeeAll,
  children,
}: SummarySectionProps): ReactElement {
  const { t } = useTranslation('classroom');
  const hasRows = children.length > 0;
  const seeAllAction = onSeeAll && {
    label: t('actions.seeAll'),
    accessibilityLabel: t('summary.seeAllOf', { section: title }),
    onPress: onSeeAll,
  };

  return (
    <>
      <SectionHeader title={title} action={hasRows ? seeAllAction : undefined} />
      {hasRows ? (
        <ListGroup>{children}</ListGroup>
      ) : (
        <Card>
          <Row gap="md">
            <IconTile round tone="neutral" illustration={empty.illustration} />
            <AppText variant="caption" color="textSecondary" style={styles.message}>
              {empty.message}
            </AppText>
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
