import Sparkle from '@lucide/icons/icons/sparkle';
import { router } from 'expo-router';

import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';

import { VERSION_LABEL } from './version';

export function AboutSettings() {
  return (
    <Section title="About" detail={VERSION_LABEL}>
      <Card variant="list">
        <ListRow
          title="About Waylight"
          meta="What is stored and sent"
          prefix={<Icon icon={Sparkle} />}
          hasChevron
          onPress={() => router.push('/about')}
        />
      </Card>
    </Section>
  );
}
