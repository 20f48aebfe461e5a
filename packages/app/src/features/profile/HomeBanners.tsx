import { PlanBanner } from './plan/PlanBanner';
import { TutorialOffer } from './tutorial/TutorialOffer';

export function HomeBanners() {
  return (
    <>
      <PlanBanner />
      <TutorialOffer />
    </>
  );
}
