import { cn } from 'heroui-native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';

import { useProfessionals } from '../hooks/useProfessionals';
import { getSpecialtyColor } from '../specialty-color';
import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 4;
const AVATAR_SIZE = 40;

/** Introduces the professionals to a member who has no conversation. */
export function DirectoryCard({ children }: { children: ReactNode }) {
  const professionals = (useProfessionals().data ?? []).filter(({ available }) => available);
  return (
    <Card>
      <View className="min-h-11.5 flex-row flex-wrap items-center justify-between gap-x-3">
        {professionals.length === 0 ? (
          <IconBadge icon={MessagesSquare} color="sleep" size={AVATAR_SIZE} />
        ) : (
          <>
            <View className="-ml-0.75 flex-row">
              {professionals.slice(0, MAX_AVATAR_COUNT).map(({ id, name, specialty }, index) => (
                <View
                  key={id}
                  className={cn('rounded-full bg-surface p-0.75', index > 0 && '-ml-1.5')}
                >
                  <Avatar name={name} color={getSpecialtyColor(specialty)} size={AVATAR_SIZE} />
                </View>
              ))}
            </View>
            <Text variant="caption" className="font-semibold text-accent">
              {professionals.length} available
            </Text>
          </>
        )}
      </View>
      <View className="gap-1">
        <Text variant="section" role="heading">
          Ask a professional
        </Text>
        <Text className="text-muted">Private guidance by chat. They see only what you send.</Text>
      </View>
      {children}
    </Card>
  );
}
