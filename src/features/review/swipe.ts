/** How far a slow drag must go to grade, in points. */
export const SWIPE_DISTANCE = 110;
const MIN_FLING_DISTANCE = 40;
const VELOCITY_PROJECTION_SECONDS = 0.1;

export type SwipeGrade = 'again' | 'good';

/** Returns the grade of a drag released at `distance` with `velocity`, or null if it cancels. */
export function getSwipeGrade(distance: number, velocity: number): SwipeGrade | null {
    'worklet';
    const projectedDistance = distance + velocity * VELOCITY_PROJECTION_SECONDS;
    if (distance >= MIN_FLING_DISTANCE && projectedDistance >= SWIPE_DISTANCE) return 'good';
    if (distance <= -MIN_FLING_DISTANCE && projectedDistance <= -SWIPE_DISTANCE) return 'again';
    return null;
}
