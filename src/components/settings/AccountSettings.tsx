import AtSign from '@lucide/icons/icons/at-sign';
import KeyRound from '@lucide/icons/icons/key-round';
import LogOut from '@lucide/icons/icons/log-out';
import Mail from '@lucide/icons/icons/mail';
import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';

import { selectAccount } from '@/db/selectors/sync';
import { useAccountDialogs } from '@/hooks/settings/useAccountDialogs';
import { useAppSelector } from '@/hooks/store';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { MetaItem } from '@/shared/components/MetaItem';
import { Section } from '@/shared/components/Section';

import { SyncRow } from './SyncRow';

export function AccountSettings() {
  const email = useAppSelector((state) => selectAccount(state)?.email);
  const isUnconfirmed = useAppSelector((state) => selectAccount(state)?.isEmailConfirmed === false);
  const { confirmSignOut, confirmAccountDeletion } = useAccountDialogs();

  return (
    <Section title="Account">
      <Card variant="list">
        {isUnconfirmed ? (
          <ListRow
            title={email}
            titleLineCount={3}
            meta={<MetaItem label="Enter your code to confirm" tone="accent" />}
            picture={<Icon icon={Mail} />}
            hasChevron
            onPress={() => router.push('/confirm-email')}
          />
        ) : (
          <ListRow
            title={email}
            titleLineCount={3}
            meta="Signed in"
            picture={<Icon icon={Mail} />}
          />
        )}
        <SyncRow />
        <ListRow
          title="Change e-mail"
          picture={<Icon icon={AtSign} />}
          hasChevron
          onPress={() => router.push('/change-email')}
        />
        <ListRow
          title="Change password"
          picture={<Icon icon={KeyRound} />}
          hasChevron
          onPress={() => router.push('/change-password')}
        />
        <ListRow title="Sign out" picture={<Icon icon={LogOut} />} onPress={confirmSignOut} />
        <ListRow
          title="Delete account"
          titleTone="danger"
          picture={<Icon icon={Trash} tone="danger" />}
          onPress={confirmAccountDeletion}
        />
      </Card>
    </Section>
  );
}
