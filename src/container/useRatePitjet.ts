import { useContainer } from './ContainerContext';
import { showToast } from '../ui/Toast';

/** Returns a function that opens the App Store's write-review page. */
export function useRatePitjet(): () => void {
  const { feedback } = useContainer().services;
  return () => void feedback.openReviewPage().catch(() => showToast('Could not open the App Store. Try again later.'));
}
