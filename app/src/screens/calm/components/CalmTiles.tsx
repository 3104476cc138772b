import { ModuleTile } from '@/components/ModuleTile';
import { getSessionName, sumMinutes } from '@/lib/calm/sessions';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import { useRecentSessions } from '../hooks/useRecentSessions';
import { SESSION_ICONS } from '../session-icons';

const TILES = [
  { kind: 'breath', route: 'Breathe', emptyPrompt: 'Take one calm minute' },
  { kind: 'focus', route: 'Focus', emptyPrompt: 'Sit quietly for a moment' },
] as const;

export function CalmTiles() {
  return TILES.map((tile) => <SessionTile key={tile.kind} {...tile} />);
}

function SessionTile({ kind, route, emptyPrompt }: (typeof TILES)[number]) {
  const navigation = useAppNavigation();
  const sessions = useRecentSessions(kind, 1);
  const [first] = sessions;
  const isOneBreathingSession = sessions.length === 1 && first?.data.pattern;
  const caption = isOneBreathingSession
    ? getSessionName(first.data)
    : formatCount(sessions.length, 'session');
  return (
    <ModuleTile
      title={route}
      icon={SESSION_ICONS[kind]}
      color="calm"
      emptyPrompt={emptyPrompt}
      figure={first ? { value: String(sumMinutes(sessions)), unit: 'min', caption } : null}
      onPress={() => navigation.navigate(route)}
    />
  );
}
