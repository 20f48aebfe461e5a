import type { ScreenProps } from '../../../ui';
import type { ScannerPrefill } from './scannerValues';

import { QueryFallback, Screen } from '../../../ui';
import { useUniverseOptions } from '../lists/queries';
import { useScanner } from '../queries';
import { ScannerForm } from './ScannerForm';
import { getNewValues, getSavedValues } from './scannerValues';

export function ScannerBuilderScreen({ route }: ScreenProps<'ScannerBuilder'>) {
  const { scannerId, prefill } = route.params ?? {};
  return scannerId ? <SavedScannerForm scannerId={scannerId} /> : <NewScannerForm prefill={prefill} />;
}

interface NewScannerFormProps {
  prefill: ScannerPrefill | undefined;
}

function NewScannerForm({ prefill }: NewScannerFormProps) {
  const query = useUniverseOptions();
  if (query.data) return <ScannerForm title="New scanner" initialValues={getNewValues(query.data, prefill)} />;
  return (
    <Screen title="New scanner">
      <QueryFallback query={query} />
    </Screen>
  );
}

interface SavedScannerFormProps {
  scannerId: string;
}

function SavedScannerForm({ scannerId }: SavedScannerFormProps) {
  const query = useScanner(scannerId);
  if (query.data) {
    return <ScannerForm title="Edit scanner" scannerId={scannerId} initialValues={getSavedValues(query.data)} />;
  }
  return (
    <Screen title="Edit scanner">
      <QueryFallback query={query} />
    </Screen>
  );
}
