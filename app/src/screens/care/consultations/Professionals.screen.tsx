import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { StateCard } from '@/components/feedback/StateCard';
import { Chip } from '@/components/forms/Chip';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import type { Professional } from '@/lib/consultations/message';
import { useAppNavigation } from '@/navigation/hooks';

import { AvailabilityLabel } from './components/AvailabilityLabel';
import { Avatar } from './components/Avatar';
import { useProfessionals } from './hooks/useProfessionals';
import { getSpecialtyColor } from './specialty-color';

export function ProfessionalsScreen() {
  const { data, error, isPending, refetch } = useProfessionals();
  return (
    <StackLayout title="Professionals">
      {isPending && <ListSkeleton rowCount={5} />}
      {error && !data && <ErrorCard error={error} onRetry={() => void refetch()} />}
      {data && <Directory professionals={data} />}
    </StackLayout>
  );
}

function Directory({ professionals }: { professionals: Professional[] }) {
  const [chosenSpecialty, setChosenSpecialty] = useState<string | null>(null);
  const specialties = [...new Set(professionals.map(({ specialty }) => specialty))];
  const selected = specialties.find((specialty) => specialty === chosenSpecialty) ?? null;

  if (professionals.length === 0) {
    return (
      <StateCard
        icon={UserRoundSearch}
        color="sleep"
        title="Nobody is listed yet"
        message="Professionals appear here as they join Dayleaf. Check back soon."
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Specialty" className="flex-row flex-wrap gap-2">
        {[null, ...specialties].map((specialty) => (
          <Chip
            key={specialty}
            role="radio"
            label={specialty ?? 'All'}
            isSelected={specialty === selected}
            onPress={() => setChosenSpecialty(specialty)}
          />
        ))}
      </View>
      {(selected ? [selected] : specialties).map((specialty) => (
        <Fragment key={specialty}>
          <SectionHeader title={specialty} />
          {professionals
            .filter((professional) => professional.specialty === specialty)
            .map((professional) => (
              <ProfessionalCard key={professional.id} professional={professional} />
            ))}
        </Fragment>
      ))}
    </>
  );
}

function ProfessionalCard({ professional }: { professional: Professional }) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { name, specialty, bio, available } = professional;
  return (
    <Card onPress={() => navigation.navigate('Professional', { professional })}>
      <View className="flex-row items-center gap-3">
        {!isLargeText && (
          <Avatar name={name} color={available ? getSpecialtyColor(specialty) : 'muted'} />
        )}
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <AvailabilityLabel isAvailable={available} />
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </View>
      <Text numberOfLines={3} className="text-muted">
        {bio}
      </Text>
    </Card>
  );
}
