import type { FeatureRoutes } from '../../ui';
import type { ScannerPrefill } from './builder/scannerValues';

import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';

import { ScannerBuilderScreen } from './builder/ScannerBuilderScreen';
import { SavedListScreen } from './lists/SavedListScreen';
import { ScannerListener } from './queries';
import { ReadyMadeScansScreen } from './ReadyMadeScansScreen';
import { ScannerResultsScreen } from './results/ScannerResultsScreen';
import { ScannersScreen } from './ScannersScreen';

declare global {
  namespace ReactNavigation {
    interface HomeTabParamList {
      Scanners: undefined;
    }
    interface RootParamList {
      ReadyMadeScans: undefined;
      /** `createdListId` selects the list that the SavedList screen has just created. */
      ScannerBuilder: { scannerId?: string; prefill?: ScannerPrefill; createdListId?: string } | undefined;
      /** Without `runId`, the screen follows the latest run. `shouldScan` starts a scan once. */
      ScannerResults: { scannerId: string; runId?: string; shouldScan?: boolean };
      SavedList: { listId?: string } | undefined;
    }
  }
}

export const scannerRoutes: FeatureRoutes = {
  tab: { name: 'Scanners', icon: faFilter, component: ScannersScreen },
  screens: {
    ReadyMadeScans: ReadyMadeScansScreen,
    ScannerBuilder: ScannerBuilderScreen,
    ScannerResults: ScannerResultsScreen,
    SavedList: SavedListScreen,
  },
  links: { ScannerResults: 'scanners/:scannerId/:runId?' },
  Listener: ScannerListener,
};
