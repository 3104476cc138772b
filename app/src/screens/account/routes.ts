import type { RouteDefinition } from '@/navigation/types';

import { AccountProtectionScreen } from './AccountProtection.screen';
import { ApproveDeviceSheet } from './ApproveDevice.sheet';
import { ChangeEmailScreen } from './ChangeEmail.screen';
import { DevicesScreen } from './Devices.screen';
import { EmployerScreen } from './Employer.screen';
import { EmployerCodeSheet } from './EmployerCode.sheet';
import { RecoveryCodeScreen } from './RecoveryCode.screen';
import { SignOutSheet } from './SignOut.sheet';

declare module '@/navigation/types' {
  interface RouteParameters {
    AccountProtection: undefined;
    ApproveDevice: { approvalId: string; deviceName: string };
    ChangeEmail: { isPersonal?: boolean };
    Devices: undefined;
    Employer: undefined;
    /** `code` is sent as soon as the sheet opens. */
    EmployerCode: { code?: string };
    RecoveryCode: { isSigningOut?: boolean };
    SignOut: { hasConfirmedCode?: boolean };
  }
}

export const accountRoutes: RouteDefinition[] = [
  { name: 'AccountProtection', component: AccountProtectionScreen },
  { name: 'ApproveDevice', component: ApproveDeviceSheet, presentation: 'sheet' },
  { name: 'ChangeEmail', component: ChangeEmailScreen },
  { name: 'Devices', component: DevicesScreen },
  { name: 'Employer', component: EmployerScreen },
  { name: 'EmployerCode', component: EmployerCodeSheet, presentation: 'sheet' },
  { name: 'RecoveryCode', component: RecoveryCodeScreen },
  { name: 'SignOut', component: SignOutSheet, presentation: 'sheet' },
];
