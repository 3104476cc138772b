import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { RequestError } from '@/components/feedback/RequestError';
import { useToasts } from '@/components/feedback/useToasts';
import { IntroCard } from '@/components/IntroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StackLayout } from '@/layouts/Stack.layout';
import { type TrackingModule, useModules } from '@/modules';
import { useAppNavigation } from '@/navigation/hooks';
import { eraseModule } from '@/services/account-data/erase-module';
import { useDevice } from '@/stores/device';
import { useHasRecords } from '@/stores/records';
import { useServices } from '@/stores/services';

export function EraseRecordsScreen() {
  const navigation = useAppNavigation();
  const modules = useModules();
  const [selectedModule, setSelectedModule] = useState<TrackingModule | null>(null);
  return (
    <StackLayout title="Erase records">
      <IntroCard
        icon={Eraser}
        color="vitals"
        title="Clear one thing, keep the rest"
        message="Its records are erased from your account and from all your phones. This can't be undone."
      >
        <Button
          isCompact
          variant="secondary"
          icon={Download}
          label="Export a copy first"
          onPress={() => navigation.navigate('Export')}
        />
      </IntroCard>
      <ListGroup>
        {modules.map((module) => (
          <ModuleRow key={module.id} module={module} onPress={() => setSelectedModule(module)} />
        ))}
      </ListGroup>
      {selectedModule && (
        <EraseDialog module={selectedModule} onClose={() => setSelectedModule(null)} />
      )}
    </StackLayout>
  );
}

function ModuleRow({ module, onPress }: { module: TrackingModule; onPress: () => void }) {
  const hasRecords = useHasRecords(module.entities);
  return (
    <ListRow
      icon={module.icon}
      color={module.color}
      title={module.title}
      subtitle={hasRecords ? module.description : 'Nothing logged'}
      onPress={onPress}
    />
  );
}

function EraseDialog({ module, onClose }: { module: TrackingModule; onClose: () => void }) {
  const services = useServices();
  const { files } = useDevice();
  const { showMessage } = useToasts();
  const erasure = useMutation({
    mutationFn: () => eraseModule(services, files, module),
    onSuccess() {
      onClose();
      showMessage(`${module.title} records erased`);
    },
  });
  return (
    <ConfirmDialog
      isOpen
      title={`Erase all ${module.title} records?`}
      message="Its entries and settings will be gone from all your phones, and its drafts from this one. Any summary of it that you shared is withdrawn."
      action={{ label: 'Erase for good', isBusy: erasure.isPending, onPress: erasure.mutate }}
      // A request that was sent cannot be cancelled.
      onCancel={() => !erasure.isPending && onClose()}
    >
      <RequestError error={erasure.error} />
    </ConfirmDialog>
  );
}
