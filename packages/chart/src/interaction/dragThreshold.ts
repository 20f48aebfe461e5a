/** A drag belongs to the chart if it leaves this range horizontally first, and otherwise scrolls the screen. */
export const DRAG_THRESHOLD_RANGE_PX: [number, number] = [-8, 8];
