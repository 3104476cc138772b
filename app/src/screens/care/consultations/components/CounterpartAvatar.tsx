import { type Consultation, getCounterpartName } from '@/lib/consultations/message';
import { useOwnParty } from '@/stores/chat';

import { getSpecialtyColor } from '../specialty-color';
import { Avatar } from './Avatar';

interface CounterpartAvatarProps {
  consultation: Consultation;
  size?: number;
}

export function CounterpartAvatar({ consultation, size }: CounterpartAvatarProps) {
  const party = useOwnParty();
  const openColor =
    party === 'member' ? getSpecialtyColor(consultation.professional.specialty) : 'calm';
  return (
    <Avatar
      name={getCounterpartName(consultation, party)}
      color={consultation.status === 'open' ? openColor : 'muted'}
      size={size}
    />
  );
}
