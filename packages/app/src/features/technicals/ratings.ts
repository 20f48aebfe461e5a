import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { Schemas } from '../../api';
import type { ColorName } from '../../ui';

import { faAngleDown } from '@fortawesome/free-solid-svg-icons/faAngleDown';
import { faAnglesDown } from '@fortawesome/free-solid-svg-icons/faAnglesDown';
import { faAnglesUp } from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import { faAngleUp } from '@fortawesome/free-solid-svg-icons/faAngleUp';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';

export type Rating = NonNullable<Schemas['TechnicalSummary']['rating']>;

interface RatingAppearance {
  label: string;
  color: ColorName;
  icon: IconDefinition;
}

const APPEARANCE_BY_RATING: Record<Rating, RatingAppearance> = {
  strong_sell: { label: 'Strong Sell', color: 'loss', icon: faAnglesDown },
  sell: { label: 'Sell', color: 'loss', icon: faAngleDown },
  neutral: { label: 'Neutral', color: 'text', icon: faMinus },
  buy: { label: 'Buy', color: 'gain', icon: faAngleUp },
  strong_buy: { label: 'Strong Buy', color: 'gain', icon: faAnglesUp },
};

export function getRatingAppearance(rating: Rating | null): RatingAppearance {
  return rating ? APPEARANCE_BY_RATING[rating] : { label: 'No rating', color: 'textMuted', icon: faEllipsis };
}
