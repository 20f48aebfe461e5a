import type { Broker, Schemas } from '../../api';

export type BrokerSection = 'positions' | 'holdings';
export type Position = Schemas['Position'] | Schemas['PaperPosition'];
export type BrokerPosition = Schemas['Position'] & { id: string; broker: Broker; section: BrokerSection };

/** Merges one section of every broker's portfolio, with closed positions last. */
export function listBrokerPositions(
  portfolios: Schemas['BrokerPortfolio'][],
  section: BrokerSection,
): BrokerPosition[] {
  return portfolios
    .flatMap(({ broker, [section]: positions }) =>
      positions.map((position) => {
        const id = [broker, position.exchange, position.symbol, position.product].join(':');
        return { ...position, id, broker, section };
      }),
    )
    .sort((first, second) => Number(first.quantity === 0) - Number(second.quantity === 0));
}

/** Moves the server's valuation of `position` to the price of `quote`, if that price is live. */
export function valuePosition(position: Position, quote: Schemas['Quote'] | undefined) {
  const price = quote?.state === 'live' ? quote.last_price : position.last_price;
  const unitCount = position.quantity * position.multiplier;
  return {
    price,
    pnl: position.pnl + (price - position.last_price) * unitCount,
    cost: Math.abs(unitCount) * position.average_price,
  };
}
