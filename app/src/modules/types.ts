import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { ColorName } from '@/components/theme/colors';
import type { DeviceServices } from '@/device/services';
import type { AppNavigation, RouteDefinition } from '@/navigation/types';
import type { ErasableModuleId } from '@/services/api/types';
import type { EntityName } from '@/services/records/entities';
import type { RecordStore } from '@/services/records/record-store';
import type { Services } from '@/services/services';
import type { AccountServices } from '@/services/session/account-services';

interface AddAction {
  label: string;
  icon: LucideIcon;
  /** Called from the add sheet, so it opens its route with `navigation.replace`. */
  open: (navigation: AppNavigation) => void;
}

/** Something that mood is compared with, such as a run or a habit. */
export interface MoodFactor {
  /** Unique across modules. */
  id: string;
  /** Completes "Brighter on days …", e.g. "with a run". */
  phrase: string;
  icon: LucideIcon;
  color: ColorName;
  /** Whether the factor applied on each yyyy-MM-dd date. A date that is absent was not tracked. */
  presenceByDate: Map<string, boolean>;
}

export interface TrackingModule {
  /** Stored in the profile's `modules`, and equal to the `module` of its entities on the server. */
  id: ErasableModuleId;
  title: string;
  description: string;
  icon: LucideIcon;
  color: ColorName;
  /** Onboarding leaves the module off until the member turns it on. */
  isOffByDefault?: boolean;
  /** The entities that hold the member's entries; settings are not among them. */
  entities: EntityName[];
  routes: RouteDefinition[];
  addActions: AddAction[];
  /** A full-width card above the actions of the add sheet. */
  AddCard?: ComponentType;
  /** Leads back to something in progress. It tops Today even while the module is turned off. */
  OngoingCard?: ComponentType;
  /** A full-width card above the tiles. `isFirstUse` is true until anything has been logged. */
  TodayCard?: ComponentType<{ isFirstUse: boolean }>;
  /** Renders one or more ModuleTiles. */
  TodayTiles: ComponentType;
  /** Renders one or more TrendCards. */
  TrendCards: ComponentType;
  /** Called when the module is erased. Discards whatever is still being recorded in memory. */
  stopRecording?: (services: Services) => void;
  /** Runs while the module is enabled, on any screen. Returns the function that stops it. */
  startService?: (account: AccountServices, device: DeviceServices) => () => void;
  listMoodFactors?: (store: RecordStore, fromDate: string, toDate: string) => MoodFactor[];
}
