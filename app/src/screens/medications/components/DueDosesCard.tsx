import { ListGroup } from '@/components/ListGroup';

import { useTodayDoses } from '../hooks/useDoses';
import { DoseRow } from './DoseRow';

export function DueDosesCard() {
  const dueDoses = useTodayDoses().filter(({ status }) => status === 'due');
  if (dueDoses.length === 0) return null;
  return (
    <ListGroup>
      {dueDoses.map((dose) => (
        <DoseRow key={dose.id} dose={dose} />
      ))}
    </ListGroup>
  );
}
