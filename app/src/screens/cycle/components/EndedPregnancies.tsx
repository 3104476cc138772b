import { View } from 'react-native';

import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/time/format';
import { useAllRecords } from '@/stores/records';

/** An ended record still pauses estimates and shapes averages, so a mistaken one can be deleted. */
export function EndedPregnancies() {
  return useAllRecords('pregnancy').map(({ id, data }) => {
    if (data.ended_on === null) return null;
    const date = formatDate(data.ended_on, 'd MMM yyyy');
    return (
      <View key={id} className="flex-row items-center gap-2">
        <Text className="flex-1 text-muted">Turned off on {date}</Text>
        <DeleteRecordButton
          entity="pregnancy"
          id={id}
          label={`Delete the record of ${date}`}
          message="Record deleted"
        />
      </View>
    );
  });
}
