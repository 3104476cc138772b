import Bell from 'lucide-react-native/icons/bell';
import Palette from 'lucide-react-native/icons/palette';
import Ruler from 'lucide-react-native/icons/ruler';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { useUpdateProfile } from '@/components/hooks/useUpdateProfile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { DataRows } from '@/components/privacy/DataRows';
import { UnitsControl } from '@/components/profile/UnitsControl';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';
import { useAccount } from '@/stores/session';

import { AccountRows } from './components/AccountRows';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { role } = useAccount();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <StackLayout title="Settings">
      <Card>
        <CardHeader icon={Palette} color="sleep" title="Theme" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={profile.theme}
          onChange={(theme) => updateProfile({ theme })}
        />
      </Card>
      {role === 'member' && (
        <Card>
          <CardHeader icon={Ruler} color="movement" title="Units" />
          <UnitsControl value={profile.units} onChange={(units) => updateProfile({ units })} />
        </Card>
      )}
      {role === 'member' && (
        <ListGroup>
          <ListRow
            icon={Bell}
            color="medications"
            title="Reminders"
            subtitle="What reminds you, and quiet hours"
            onPress={() => navigation.navigate('Reminders')}
          />
        </ListGroup>
      )}
      <AccountRows />
      <DataRows />
    </StackLayout>
  );
}
