import type { RouteDefinition } from '@/navigation/types';

import { AccessHistoryScreen } from './AccessHistory.screen';
import { DeleteAccountScreen } from './DeleteAccount.screen';
import { EraseRecordsScreen } from './EraseRecords.screen';
import { ExportScreen } from './Export.screen';
import type { PartyId } from './parties';
import { PartyScreen } from './Party.screen';
import { PrivacyScreen } from './Privacy.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    AccessHistory: undefined;
    DeleteAccount: undefined;
    EraseRecords: undefined;
    Export: undefined;
    Privacy: undefined;
    PrivacyParty: { partyId: PartyId };
  }
}

export const privacyRoutes: RouteDefinition[] = [
  { name: 'AccessHistory', component: AccessHistoryScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'EraseRecords', component: EraseRecordsScreen },
  { name: 'Export', component: ExportScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'PrivacyParty', component: PartyScreen },
];
