import type { Schemas } from '../../../api';
import type { DeploymentType } from '../queries';

import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';

import { formatCount, ListRow, Text } from '../../../ui';

const TEXT_BY_TYPE = {
  live: {
    entryTitle: 'You get an alert, and decide',
    entry: 'No order goes to your broker until you confirm it.',
    exit: 'These are alerts too. After a fill, one tap places the stop-loss at your broker.',
  },
  paper: {
    entryTitle: 'Trades fill by themselves',
    entry: 'Fills are simulated at the alert’s price, net of charges. No money moves.',
    exit: 'Positions close by themselves, as in a backtest.',
  },
};

interface DeploymentStepsProps {
  type: DeploymentType;
  strategy: Schemas['Strategy'];
}

/** What the deployment will do, and what it leaves to the user. */
export function DeploymentSteps({ type, strategy }: DeploymentStepsProps) {
  const { entryTitle, entry, exit } = TEXT_BY_TYPE[type];
  const steps = [
    {
      icon: faEye,
      title: `Checks ${formatCount(strategy.instruments.length, 'instrument')} at each ${strategy.timeframe} close`,
      text: strategy.entry_description.sentence,
    },
    { icon: faBolt, title: entryTitle, text: entry },
    { icon: faShieldHalved, title: `Stop-loss ${strategy.stop_loss_pct}%, target ${strategy.target_pct}%`, text: exit },
  ];
  return steps.map(({ icon, title, text }) => (
    <ListRow key={title} icon={icon} title={title} subtitle={<Text variant="caption">{text}</Text>} />
  ));
}
