import { View } from 'react-native';

import { AppMark } from '@/components/brand/AppMark';
import { MedicalNotice } from '@/components/profile/MedicalNotice';
import { PrivacyPromises } from '@/components/profile/PrivacyPromises';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { useDevice } from '@/stores/device';

export function AboutScreen() {
  const { identity } = useDevice();
  return (
    <StackLayout title="About Dayleaf">
      <View className="items-center gap-1 py-4">
        <AppMark size={88} />
        <Text variant="title" className="mt-3">
          Dayleaf
        </Text>
        <Text className="text-muted">Version {identity.appVersion}</Text>
      </View>
      <MedicalNotice />
      <PrivacyPromises />
    </StackLayout>
  );
}
