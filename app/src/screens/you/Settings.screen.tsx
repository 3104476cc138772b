import Palette from 'lucide-react-native/icons/palette';
import Ruler from 'lucide-react-native/icons/ruler';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { useUpdateProfile } from '@/components/hooks/useUpdateProfile';
import { ListGroup } from '@/components/ListGroup';
import { DataRows } from '@/components/privacy/DataRows';
import { UnitsControl } from '@/components/profile/UnitsControl';
import { StackLayout } from '@/layouts/Stack.layout';
import { useProfile } from '@/stores/profile';
import { useAccount } from '@/stores/session';

import { AccountRows } from './components/AccountRows';
import { RemindersRow } from './components/RemindersRow';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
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
          <RemindersRow />
        </ListGroup>
      )}
      <AccountRows />
      <DataRows />
    </StackLayout>
  );
}
