import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';

import { useAccountPrompt } from '@/screens/account/hooks/useAccountPrompt';
import { CareScreen } from '@/screens/care/Care.screen';
import { ConsoleScreen } from '@/screens/care/console/Console.screen';
import { useUnreadCount } from '@/screens/care/consultations/hooks/useConsultations';
import { InboxScreen } from '@/screens/care/consultations/inbox/Inbox.screen';
import { useNotificationResponses } from '@/screens/reminders/useNotificationResponses';
import { usePushRegistration } from '@/screens/reminders/usePushRegistration';
import { TodayScreen } from '@/screens/today/Today.screen';
import { TrendsScreen } from '@/screens/trends/Trends.screen';
import { YouScreen } from '@/screens/you/You.screen';
import { useAccount } from '@/stores/session';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const YOU_TAB = { name: 'You', icon: UserRound, component: YouScreen };

const TABS_BY_ROLE = {
  member: [
    { name: 'Today', icon: Sun, component: TodayScreen },
    { name: 'Trends', icon: ChartColumn, component: TrendsScreen },
    { name: 'Care', icon: Stethoscope, component: CareScreen },
    YOU_TAB,
  ],
  professional: [{ name: 'Inbox', icon: Inbox, component: InboxScreen }, YOU_TAB],
  lab_operator: [{ name: 'Console', icon: ClipboardList, component: ConsoleScreen }, YOU_TAB],
};

export function RoleTabs() {
  const { role } = useAccount();
  const tabs = TABS_BY_ROLE[role];
  const unreadCount = useUnreadCount();
  useAccountPrompt();
  useNotificationResponses();
  usePushRegistration();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => (
        <TabBar
          {...props}
          tabs={tabs}
          unreadCounts={{ Care: unreadCount, Inbox: unreadCount }}
          hasAddButton={role === 'member'}
        />
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
