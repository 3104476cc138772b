/** Turns off gifted-charts' own axes and scrolling; ChartFrame draws the axes. */
export const BARE_PLOT_PROPS = {
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 10,
  endSpacing: 0,
  disableScroll: true,
  // A line chart runs its reveal timers on the JS thread for 4 seconds, even without `isAnimated`.
  animationDuration: 1,
};

/** Moves the plot up by `yAxisExtraHeight`, the room for a point on the top rule. */
export const PLOT_CLASS_NAME = 'pointer-events-none absolute inset-x-0 -top-2.5';
