import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { Icon } from './Icon';
import type { ColorName } from './theme/colors';
import { Touchable } from './Touchable';

interface TrendCardProps {
  title: string;
  /** The period shown or, without data, what to log. */
  subtitle: string;
  icon: LucideIcon;
  color: ColorName;
  onPress: () => void;
  /** The figure and chart; omitted without data. */
  children?: ReactNode;
}

/** A module's card on Trends. Its header opens the module, and its chart takes touches. */
export function TrendCard({ onPress, children, ...headerProps }: TrendCardProps) {
  return (
    <Card>
      <Touchable onPress={() => onPress()} className="-m-2 p-2">
        <CardHeader
          {...headerProps}
          trailing={<Icon icon={ChevronRight} color="muted" size={18} />}
        />
      </Touchable>
      {children}
    </Card>
  );
}
