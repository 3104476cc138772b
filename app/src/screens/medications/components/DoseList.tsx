import { ListGroup } from '@/components/ListGroup';
import type { Dose } from '@/lib/medications/doses';

import { DoseRow } from './DoseRow';

/** Renders nothing without a dose. */
export function DoseList({ doses }: { doses: readonly Dose[] }) {
  if (doses.length === 0) return null;
  return (
    <ListGroup>
      {doses.map((dose) => (
        <DoseRow key={dose.id} dose={dose} />
      ))}
    </ListGroup>
  );
}
