import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

/** A drag must go this far sideways first, so that a vertical one still scrolls the screen. */
const DRAG_THRESHOLD = 6;

/** Returns a gesture that calls the worklet `onScrub` for a tap and along a horizontal drag. */
export function useScrubGesture(
  onScrub: (position: { x: number }) => void,
): ReturnType<typeof useCompetingGestures> {
  return useCompetingGestures(
    usePanGesture({ activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD], onUpdate: onScrub }),
    useTapGesture({ onActivate: onScrub }),
  );
}
