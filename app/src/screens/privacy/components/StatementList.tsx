import type { LucideIcon } from 'lucide-react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { ColorName } from '@/components/theme/colors';

export interface Statement {
  title: string;
  detail: string;
  /** Replaces the list's icon. */
  icon?: LucideIcon;
}

interface StatementListProps {
  title: string;
  icon?: LucideIcon;
  color: ColorName;
  statements: Statement[];
}

export function StatementList({ title, icon, color, statements }: StatementListProps) {
  return (
    <>
      <SectionHeader isSmall title={title} />
      <ListGroup>
        {statements.map((statement, index) => (
          <ListRow
            key={index}
            icon={statement.icon ?? icon}
            color={color}
            title={statement.title}
            subtitle={statement.detail}
          />
        ))}
      </ListGroup>
    </>
  );
}
