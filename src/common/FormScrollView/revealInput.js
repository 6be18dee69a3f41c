const MIN_CLEARANCE_PX = 28;

/**
 * Centres `input` in `scrollView`, unless it is already in view with space for
 * its label and message. Does nothing for an input outside `scrollView`.
 */
export function revealInput(input, scrollView) {
  if (!input || !scrollView) {
    return;
  }
  scrollView.measureInWindow((_viewLeft, viewTop, _viewWidth, viewHeight) =>
    input.measureInWindow((_left, top, _width, height) => {
      const clearancePx = Math.min(
        top - viewTop,
        viewTop + viewHeight - top - height,
      );
      if (clearancePx < MIN_CLEARANCE_PX) {
        const marginPx = Math.max((viewHeight - height) / 2, 0);
        input.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
          scrollView.scrollTo({y: Math.max(y - marginPx, 0)}),
        );
      }
    }),
  );
}
