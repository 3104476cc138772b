import Palette from 'lucide-react-native/icons/palette';
import Ruler from 'lucide-react-native/icons/ruler';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { useUpdateProfile } from '@/components/hooks/useUpdateProfile';
import { ListGroup } from '@/components/ListGroup';
import { DataRows } from '@/components/privacy/DataRows';
import { UnitsControl } from '@/components/profile/UnitsControl';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { useProfile } from '@/stores/profile';
import { useAccount } from '@/stores/session';

import { AccountRows } from './components/AccountRows';
import { RemindersRow } from './components/RemindersRow';
import { ThemePicker } from './components/ThemePicker';

export function SettingsScreen() {
  const { role } = useAccount();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <StackLayout title="Settings">
      <Card>
        <CardHeader icon={Palette} color="sleep" title="Theme" />
        <ThemePicker value={profile.theme} onChange={(theme) => updateProfile({ theme })} />
      </Card>
      {role === 'member' && (
        <Card>
          <CardHeader icon={Ruler} color="movement" title="Units" />
          <UnitsControl value={profile.units} onChange={(units) => updateProfile({ units })} />
        </Card>
      )}
      {role === 'member' && (
        <ListGroup>
          <RemindersRow />
        </ListGroup>
      )}
      <SectionHeader isSmall title="Your account" />
      <AccountRows />
      <SectionHeader isSmall title="Your data" />
      <DataRows />
    </StackLayout>
  );
}
