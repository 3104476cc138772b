import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { DeferWhileLocked } from '../lock/DeferWhileLocked';
import { Text } from '../Text';
import { DialogLayer } from './DialogLayer';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** The confirming button; its variant defaults to danger. */
  action?: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  action,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: ConfirmDialogProps) {
  if (!isOpen) return null;
  return (
    <DeferWhileLocked>
      <DialogLayer label={title} onRequestClose={onCancel}>
        <ScrollView
          className="bg-backdrop"
          contentContainerClassName="grow justify-center px-6 py-16"
        >
          <Card className="gap-2 rounded-4xl p-5">
            <Text variant="section" role="heading">
              {title}
            </Text>
            <Text className="text-muted">{message}</Text>
            {children}
            <View className="mt-3 gap-2">
              {action && <Button variant="danger" {...action} />}
              <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
            </View>
          </Card>
        </ScrollView>
      </DialogLayer>
    </DeferWhileLocked>
  );
}
