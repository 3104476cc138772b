import type { Professional } from '@/lib/consultations/message';
import type { RouteDefinition } from '@/navigation/types';

import { ChatScreen } from './chat/Chat.screen';
import { ConversationsScreen } from './Conversations.screen';
import { ProfessionalSheet } from './Professional.sheet';
import { ProfessionalsScreen } from './Professionals.screen';
import { ShareSummaryScreen } from './summary/ShareSummary.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Chat: { consultationId: string };
    Conversations: undefined;
    Professional: { professional: Professional };
    Professionals: undefined;
    ShareSummary: { consultationId: string; professionalName: string };
  }
}

export const consultationRoutes: RouteDefinition[] = [
  { name: 'Chat', component: ChatScreen },
  { name: 'Conversations', component: ConversationsScreen },
  { name: 'Professional', component: ProfessionalSheet, presentation: 'sheet' },
  { name: 'Professionals', component: ProfessionalsScreen },
  { name: 'ShareSummary', component: ShareSummaryScreen },
];
