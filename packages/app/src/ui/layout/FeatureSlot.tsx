import type { FeatureSlots } from './featureRoutes';

import { createContext, useContext } from 'react';

export const FeatureSlotsContext = createContext<FeatureSlots[]>([]);

interface FeatureSlotProps {
  name: keyof FeatureSlots;
}

/** Renders every feature's component for one slot, so that features compose without importing each other. */
export function FeatureSlot({ name }: FeatureSlotProps) {
  return useContext(FeatureSlotsContext).map(({ [name]: Component }, index) => Component && <Component key={index} />);
}
