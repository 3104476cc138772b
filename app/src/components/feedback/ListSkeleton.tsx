import { Skeleton } from 'heroui-native';
import { View } from 'react-native';

import { ListGroup } from '../ListGroup';

/** The loading state of a ListGroup. */
export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="min-h-15 flex-row items-center gap-3">
            <Skeleton variant="pulse" className="size-9 rounded-xl" />
            <View className="flex-1 gap-2">
              <Skeleton variant="pulse" className="h-3.5 w-1/2 rounded-full" />
              <Skeleton variant="pulse" className="h-3 w-3/4 rounded-full" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
