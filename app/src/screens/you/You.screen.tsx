import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { AccountNotices } from '@/components/account/AccountNotices';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TabLayout } from '@/layouts/Tab.layout';
import { useEnabledModules, useModules } from '@/modules';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';
import { useAccount } from '@/stores/session';

import { AccountRows } from './components/AccountRows';
import { RemindersRow } from './components/RemindersRow';

const ROLE_LABELS = {
  member: 'Profile and settings',
  professional: 'Health professional',
  lab_operator: 'Lab operator',
};

export function YouScreen() {
  const navigation = useAppNavigation();
  const { email, role } = useAccount();
  const { name } = useProfile();
  const moduleCount = useModules().length;
  const enabledCount = useEnabledModules().length;
  return (
    <TabLayout overline={ROLE_LABELS[role]} title="You">
      {/* A member sees these on Today, which staff do not have. */}
      {role !== 'member' && <AccountNotices />}
      <Card
        glow={{ color: 'accent' }}
        accessibilityLabel={`Edit profile: ${name}, ${email}`}
        onPress={() => navigation.navigate('Profile')}
        className="flex-row items-center gap-4"
      >
        <View className="size-16 items-center justify-center rounded-full bg-accent">
          <Text variant="figure" className="text-accent-foreground">
            {Array.from(name)[0]?.toUpperCase()}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="section">{name}</Text>
          <Text variant="caption">{email}</Text>
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconBadge icon={ShieldCheck} size={44} isSolid />}
          title="Privacy"
          subtitle="Who sees what, lock and export"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <SectionHeader isSmall title="The app" />
      <ListGroup>
        {role === 'member' && (
          <ListRow
            icon={LayoutGrid}
            color="mood"
            title="What you track"
            subtitle={`${enabledCount} of ${moduleCount} turned on`}
            onPress={() => navigation.navigate('Modules')}
          />
        )}
        {role === 'member' && <RemindersRow />}
        <ListRow
          icon={Settings}
          color="sleep"
          title="Settings"
          subtitle={role === 'member' ? 'Theme, units and more' : 'Theme, account and data'}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon={Info}
          color="calm"
          title="About Dayleaf"
          subtitle="What it is, and what it is not"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <SectionHeader isSmall title="Your account" />
      <AccountRows />
      <Button
        variant="secondary"
        icon={LogOut}
        label="Sign out"
        onPress={() => navigation.navigate('SignOut', {})}
      />
    </TabLayout>
  );
}
