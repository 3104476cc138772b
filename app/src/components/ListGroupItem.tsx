import { cn } from 'heroui-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ListGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list, drawn so that consecutive rows look like a ListGroup. */
export function ListGroupItem({ children, isFirst, isLast }: ListGroupItemProps) {
  return (
    <View
      className={cn(
        'mx-4 bg-surface px-4',
        isFirst && 'rounded-t-3xl pt-1',
        // The overlap hides the gap that a fractional row height leaves.
        isLast ? 'rounded-b-3xl pb-1' : '-mb-px pb-px',
      )}
    >
      {!isFirst && <View className="h-px bg-separator" />}
      {children}
    </View>
  );
}
