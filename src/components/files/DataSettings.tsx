import Download from '@lucide/icons/icons/download';
import Upload from '@lucide/icons/icons/upload';
import { router } from 'expo-router';

import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';

export function DataSettings() {
  return (
    <Section title="Data">
      <Card variant="list">
        <ListRow
          title="Import or restore"
          meta="A calendar, a to-do list or a backup"
          picture={<Icon icon={Download} />}
          hasChevron
          onPress={() => router.push('/import')}
        />
        <ListRow
          title="Export or back up"
          meta="Take everything with you"
          picture={<Icon icon={Upload} />}
          hasChevron
          onPress={() => router.push('/export')}
        />
      </Card>
    </Section>
  );
}
