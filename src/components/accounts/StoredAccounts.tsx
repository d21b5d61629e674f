import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListGroup } from '../ListGroup';
import { AccountRow } from './AccountRow';
import { AccountSwitcherSheet } from './AccountSwitcherSheet';

/** The accounts that are still signed in on the phone, above the sign-in form. */
export function StoredAccounts(): ReactElement {
  const { t } = useTranslation('settings');
  const { accounts } = useSession();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);

  return (
    <>
      <Card variant="muted" style={styles.card}>
        <ListGroup plain>
          {accounts.map((account) => (
            <AccountRow
              key={account.id}
              account={account}
              onPress={() => setSelectedUserId(account.id)}
            />
          ))}
        </ListGroup>
      </Card>
      <AppText color="textSecondary">{t('accounts.otherAccount')}</AppText>
      {selectedUserId && (
        <AccountSwitcherSheet
          initialUserId={selectedUserId}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
});
