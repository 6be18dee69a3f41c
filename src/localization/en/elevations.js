export default {
  wall: label => `Wall ${label}`,
  wallSize: (lengthMm, heightMm) =>
    `${lengthMm} × ${heightMm} mm, seen from inside`,
  drawing: label => `Elevation of wall ${label}`,
  previousWall: 'Previous wall',
  nextWall: 'Next wall',
  showWall: label => `Show wall ${label}`,
  gestureHint: 'Swipe for the next wall. Pinch to zoom.',
  zoomToFit: 'Show the whole wall',
  chainNames: {edges: 'Edges', centres: 'Centres', overall: 'Wall'},
  scheduleTitle: 'Setting out',
  scheduleSubtitle: 'From the left corner and the floor, in mm',
  columns: {
    left: 'Left edge',
    centre: 'Centre',
    bottom: 'Underside',
    top: 'Top',
  },
  describeEntry: ({name, leftMm, centreMm, bottomMm, topMm}) =>
    `${name}: left edge ${leftMm}, centre ${centreMm}, underside ${bottomMm}, top ${topMm}`,
  obstacle: 'Boxing',
  doesNotFit: 'Doesn’t fit here. Move it on the plan.',
  emptyWall:
    'Nothing is fitted on this wall yet. Items that you add to the plan appear here with their dimensions.',
  tileZoneRange: ({minX, maxX, minY, maxY}) =>
    `${Math.round(minX)} to ${Math.round(maxX)} along, ${Math.round(minY)} to ${Math.round(maxY)} high`,
  datumNote:
    'Dimensions are from the measured wall faces and floor. Allow for tile thickness, and take outlet positions from each product’s fitting sheet.',
  shareWall: 'Share wall',
  sharePlan: 'Share plan',
  plan: 'Plan',
  planSize: (areaMm2, heightMm) =>
    `${(areaMm2 / 1e6).toFixed(2)} m², ceiling ${heightMm} mm`,
  sheetNote: 'All dimensions in mm. Not to scale.',
  shareFailed: 'The drawing couldn’t be shared. Try again.',
};
