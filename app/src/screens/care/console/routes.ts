import type { ConsoleBooking, ConsoleRefund } from '@/lib/labs/console';
import type { RouteDefinition } from '@/navigation/types';

import { ConsoleBookingScreen } from './ConsoleBooking.screen';
import { MoveCollectionScreen } from './MoveCollection.screen';
import { RecordRefundSheet } from './RecordRefund.sheet';
import { ReportPreviewScreen } from './ReportPreview.screen';
import { UploadedReportScreen } from './UploadedReport.screen';
import { UploadReportScreen } from './UploadReport.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    ConsoleBooking: { bookingId: string };
    // These take the loaded booking, because another read would add another access record.
    MoveCollection: { booking: ConsoleBooking };
    UploadReport: { booking: ConsoleBooking };
    UploadedReport: { booking: ConsoleBooking };
    RecordRefund: { refund: ConsoleRefund };
    ReportPreview: { uri: string };
  }
}

export const consoleRoutes: RouteDefinition[] = [
  { name: 'ConsoleBooking', component: ConsoleBookingScreen },
  { name: 'MoveCollection', component: MoveCollectionScreen },
  { name: 'UploadReport', component: UploadReportScreen },
  { name: 'UploadedReport', component: UploadedReportScreen },
  { name: 'RecordRefund', component: RecordRefundSheet, presentation: 'sheet' },
  { name: 'ReportPreview', component: ReportPreviewScreen },
];
