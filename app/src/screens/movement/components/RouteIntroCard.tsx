import type { LucideIcon } from 'lucide-react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { IconBadge } from '@/components/IconBadge';
import { IllustratedCard } from '@/components/IllustratedCard';
import { type ColorName, useColors } from '@/components/theme/colors';

// The origin is the centre of the drawing, where the route ends under the badge.
const VIEW_BOX = '-200 -80 400 160';
const STREETS_PATH =
  'M-220 -96H220M-220 -48H220M-220 0H220M-220 48H220M-220 96H220M-180 -120V120M-120 -120V120M-60 -120V120M0 -120V120M60 -120V120M120 -120V120M180 -120V120';
const ROUTE_PATH = 'M-120 20V-48H-60V48H120V-48H60V0H0';
const ROUTE_START = { cx: -120, cy: 20 };
const PARKS = [
  { x: -52, y: -40 },
  { x: 68, y: 8 },
  { x: -172, y: -88 },
];

interface RouteIntroCardProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  /** Draws the route as a dotted line, for a state in which none can be recorded or read. */
  isRouteMissing?: boolean;
}

/** A heading and a message under a drawing of a route. */
export function RouteIntroCard(props: RouteIntroCardProps) {
  const { icon, color = 'movement', title, message, isRouteMissing = false } = props;
  return (
    <IllustratedCard
      drawing={<RouteDrawing isRouteMissing={isRouteMissing} />}
      badge={<IconBadge icon={icon} color={color} size={56} isSolid />}
      title={title}
      message={message}
    />
  );
}

function RouteDrawing({ isRouteMissing }: { isRouteMissing: boolean }) {
  const getColor = useColors(['surface', 'accent', 'movement', 'muted']);
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
      <G transform="rotate(-8)">
        <Path d={STREETS_PATH} stroke={getColor('surface')} strokeWidth={7} />
        {PARKS.map((corner) => (
          <Rect
            key={corner.x}
            {...corner}
            width={44}
            height={32}
            rx={6}
            fill={getColor('accent')}
            opacity={0.16}
          />
        ))}
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={getColor(isRouteMissing ? 'muted' : 'movement')}
          strokeWidth={isRouteMissing ? 4 : 5}
          strokeDasharray={isRouteMissing ? [0.1, 9] : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          {...ROUTE_START}
          r={6.5}
          fill={getColor('surface')}
          stroke={getColor(isRouteMissing ? 'muted' : 'accent')}
          strokeWidth={3.5}
        />
      </G>
    </Svg>
  );
}
