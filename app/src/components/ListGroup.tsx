import { cn } from 'heroui-native';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with separators between them. */
export function ListGroup({ children, className }: { children: ReactNode; className?: string }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={cn('gap-0 py-1', className)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-separator" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
