import type { Schemas } from '../../../api';
import type { Scanner } from '../queries';

import { useState } from 'react';

import { useRequestPushPermission } from '../../../api';
import {
  Banner,
  Button,
  formatCount,
  formatRecentTime,
  getErrorMessage,
  SegmentedField,
  Sheet,
  showErrorToast,
  SwitchRow,
  Text,
} from '../../../ui';
import { useGoLive, useLiveForecast } from '../queries';

type LiveInterval = Schemas['GoLiveRequest']['live_interval_min'];

const INTERVALS: LiveInterval[] = [5, 15, 30, 60];
const INTERVAL_OPTIONS = INTERVALS.map((value) => ({ value, label: `${value} min` }));

/** The shortest interval at which every run has a new candle. A 1D candle has none. */
const MIN_INTERVAL_BY_TIMEFRAME: Record<Scanner['timeframe'], LiveInterval | undefined> = {
  '1m': 5,
  '3m': 5,
  '5m': 5,
  '10m': 15,
  '15m': 15,
  '30m': 30,
  '1h': 60,
  '1D': undefined,
};

interface GoLiveButtonProps {
  scanner: Scanner;
}

export function GoLiveButton({ scanner }: GoLiveButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label = scanner.state === 'live' ? 'Live settings' : 'Go live';
  return (
    <>
      <Button variant="secondary" label={label} requiresConnection onPress={() => setIsOpen(true)} />
      {isOpen && <GoLiveSheet scanner={scanner} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface GoLiveSheetProps extends GoLiveButtonProps {
  title: string;
  onClose: () => void;
}

function GoLiveSheet({ scanner, title, onClose }: GoLiveSheetProps) {
  const minInterval = MIN_INTERVAL_BY_TIMEFRAME[scanner.timeframe];
  const [intervalMinutes, setIntervalMinutes] = useState<LiveInterval>(scanner.live_interval_min ?? minInterval ?? 60);
  const [notifiesOnlyNew, setNotifiesOnlyNew] = useState(scanner.notifies_only_new);
  const forecastQuery = useLiveForecast(scanner.id);
  const goLive = useGoLive(scanner.id);
  const requestPushPermission = useRequestPushPermission();

  function startLive() {
    goLive.mutate(
      { live_interval_min: intervalMinutes, notifies_only_new: notifiesOnlyNew },
      {
        onSuccess: () => {
          onClose();
          void requestPushPermission();
        },
        onError: showErrorToast,
      },
    );
  }

  const label = `Scan every ${intervalMinutes} min`;
  return (
    <Sheet
      isVisible
      layout="form"
      title={title}
      subtitle={scanner.name}
      footer={<Button label={label} requiresConnection isLoading={goLive.isPending} onPress={startLive} />}
      onClose={onClose}
    >
      <SegmentedField
        label="Interval"
        options={INTERVAL_OPTIONS}
        value={intervalMinutes}
        onChange={setIntervalMinutes}
      />
      <SwitchRow
        label="Only new matches"
        hint="Notify me only when something starts to match."
        value={notifiesOnlyNew}
        onChange={setNotifiesOnlyNew}
      />
      {forecastQuery.data && <Forecast forecast={forecastQuery.data} intervalMinutes={intervalMinutes} />}
      {forecastQuery.error && <Banner message={getErrorMessage(forecastQuery.error)} />}
      {intervalMinutes < (minInterval ?? Infinity) && (
        <Banner
          tone="info"
          message={`The matches change only when a ${scanner.timeframe} candle closes, so runs in between repeat them.`}
        />
      )}
    </Sheet>
  );
}

interface ForecastProps {
  forecast: Schemas['LiveForecast'];
  intervalMinutes: LiveInterval;
}

function Forecast({
  forecast: { daily_limit, used_count, other_live_count, intervals },
  intervalMinutes,
}: ForecastProps) {
  const interval = intervals.find(({ live_interval_min }) => live_interval_min === intervalMinutes);
  if (!interval) return null;
  const sharingNote =
    other_live_count > 0 ? `, shared with ${formatCount(other_live_count, 'other live scanner')},` : '';
  return (
    <>
      <Text>
        Runs {formatCount(interval.session_run_count, 'time')} a session, while the market is open. First run:{' '}
        {formatRecentTime(interval.first_run_at)}.
        {daily_limit !== null && ` You have used ${used_count} of today's ${daily_limit} scans.`}
      </Text>
      {interval.quota_ends_at && (
        <Banner
          message={
            `Your ${daily_limit} scans a day${sharingNote} run out at ${formatRecentTime(interval.quota_ends_at)}. ` +
            'The scanner then pauses, and resumes the next day.'
          }
        />
      )}
    </>
  );
}
