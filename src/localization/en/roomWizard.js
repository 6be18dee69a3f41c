const OPENING_NAMES = {door: 'Door', window: 'Window'};
const SWING_DESCRIPTIONS = {
  inwards: 'opens inwards',
  outwards: 'opens outwards',
  sliding: 'slides',
};

export default {
  steps: {shape: 'Shape', measure: 'Measure', review: 'Review'},
  stepPosition: (number, count, name) => `Step ${number} of ${count} · ${name}`,
  readOnly: 'This project is read-only, so the room can’t be changed.',
  noRoomTitle: 'This room hasn’t been measured',
  unsavedChanges:
    'These are your changes from last time. They aren’t in the plan yet.',
  editKept: 'The plan hasn’t changed. Open Room to finish your changes.',
  discardChanges: 'Go back to the saved room',

  shapeTitle: 'What shape is the room?',
  shapeMessage:
    'Picture it from above. Boxed-in pipes and half-height walls are added later, on the plan.',
  layouts: {
    rectangle: {name: 'Rectangle', description: 'Two lengths'},
    outOfSquare: {
      name: 'Walls aren’t square',
      description: 'Four lengths and a diagonal',
    },
    custom: {name: 'Custom shape', description: 'Any walls, one at a time'},
    lFrontRight: {name: 'L-shape', description: 'Front right cut out'},
    lFrontLeft: {name: 'L-shape', description: 'Front left cut out'},
    lBackRight: {name: 'L-shape', description: 'Back right cut out'},
    lBackLeft: {name: 'L-shape', description: 'Back left cut out'},
  },

  measureTitle: 'Measure the room',
  fieldLabels: {
    wallLength: wallLabel => `Wall ${wallLabel}`,
    wallAngle: wallLabel => `Inside angle after wall ${wallLabel}`,
    diagonal: () => 'Diagonal',
    ceilingHeight: () => 'Ceiling height',
    offset: () => 'From left corner',
    width: () => 'Width',
    height: () => 'Height',
    sill: () => 'Sill height',
  },
  laserHints: {
    wallLength: wallLabel =>
      `Point the laser along wall ${wallLabel} and press its button, or type the length.`,
    diagonal: () =>
      'Point the laser from corner to corner, along the dashed line, and press its button.',
    ceilingHeight: () =>
      'Stand the laser on the floor, pointing up, and press its button, or type the height.',
  },
  typingHints: {
    wallLength: wallLabel =>
      `Measure wall ${wallLabel} from corner to corner, on the inside, in millimetres.`,
    wallAngle: () =>
      'A square corner is 90° and a cut-off corner is 135°. Above 180° the wall turns left.',
    diagonal: () =>
      'Measure from corner to corner, along the dashed line. It gives every angle.',
    ceilingHeight: () =>
      'Measure from the finished floor to the ceiling, in millimetres.',
  },
  defaultHint:
    'Tap a wall to change its length. Then add the doors and windows.',
  customHint:
    'Go clockwise round the room: measure each wall, then say which way it turns.',
  derivedWalls: (first, second) =>
    `Wall ${first.label} (${first.lengthMm} mm) and wall ${second.label} (${second.lengthMm} mm) are worked out for you.`,
  outOfSquare: 'Walls aren’t square',
  turnAfter: wallLabel => `Turn after wall ${wallLabel}`,
  turns: {left: 'Left', right: 'Right', other: 'Other'},
  addWall: 'Add a wall',
  removeWall: wallLabel => `Remove wall ${wallLabel}`,
  missingField: label => `Still to enter: ${label}`,
  invalidField: label => `Check: ${label}`,

  closure: {
    open: (gapMm, wallLabel) =>
      `The room doesn’t close. Wall ${wallLabel} misses the start by ${gapMm} mm.`,
    cannotAdjust: 'Check the lengths and turns, or add a wall.',
    crossing: (first, second) =>
      `Wall ${first} crosses wall ${second}. Check the lengths and turns.`,
    anticlockwise:
      'These walls run anticlockwise. The plan needs them clockwise.',
    reverse: 'Reverse the order for me',
    impossible:
      'One wall is longer than the other three together, so they can’t meet. Check the lengths.',
    adjust: wallLabel => `Auto-adjust wall ${wallLabel}`,
    adjustTitle: wallLabel => `Adjust wall ${wallLabel} to close the room?`,
    adjustMessage:
      'If the change is more than you expected, measure the walls again instead.',
    apply: 'Adjust wall',
    change: (before, after) =>
      before === after ? `${before}, unchanged` : `${before} → ${after}`,
    gap: gapMm => `Gap ${gapMm}`,
  },

  openingsTitle: 'Doors and windows',
  openingNames: OPENING_NAMES,
  addOpening: {door: 'Add a door', window: 'Add a window'},
  removeOpening: {door: 'Remove door', window: 'Remove window'},
  openingTitle: (type, wallLabel) =>
    wallLabel
      ? `${OPENING_NAMES[type]} on wall ${wallLabel}`
      : OPENING_NAMES[type],
  openingSummary: ({type, widthMm, heightMm, sillMm, swing}) =>
    `${widthMm} × ${heightMm} · ${type === 'door' ? SWING_DESCRIPTIONS[swing] : `sill ${sillMm}`}`,
  openingHint: 'Left and right are as you face the wall from inside.',
  wall: 'Wall',
  moveToWall: wallLabel => `On wall ${wallLabel}`,
  hingeSide: 'Hinges',
  slideSide: 'Slides to the',
  hingeSides: {left: 'Left', right: 'Right'},
  swing: 'Opens',
  swings: {inwards: 'Inwards', outwards: 'Outwards', sliding: 'Slides'},
  openingIncomplete: 'A measurement is missing or out of range.',
  openingConflicts: {
    missingWall: () => 'Its wall has been removed. Choose another wall.',
    beyondWall: ({excessMm}) =>
      `It runs ${excessMm} mm past the end of the wall.`,
    aboveCeiling: ({excessMm}) =>
      `Its top is ${excessMm} mm above the ceiling.`,
    overlapsOpening: () => 'It overlaps another door or window.',
  },

  reviewTitle: 'Check the room',
  closed: wallCount => `The room is closed: all ${wallCount} walls meet.`,
  noDoor:
    'There’s no door yet. With one, the plan keeps its swing clear and the tile count leaves it out.',
  itemConflicts: count =>
    count === 1
      ? '1 item no longer fits. It stays on the plan, outlined red, so that you can move it.'
      : `${count} items no longer fit. They stay on the plan, outlined red, so that you can move them.`,
  floorArea: 'Floor area',
  cornerName: (first, second) => `Corner ${first}${second}`,
  measuredByLaser: 'Measured by laser',
  area: areaMm2 => `${(areaMm2 / 1e6).toFixed(2)} m²`,
  length: lengthMm => `${lengthMm} mm`,
  angle: angleDeg => `${Number(angleDeg.toFixed(2))}°`,
  startPlanning: 'Start planning',
  saveRoom: 'Save room',
  openPlan: 'Open the plan',

  sketch: wallCount => `Plan of the room, with ${wallCount} walls`,
  sketchWall: wallLabel => `Wall ${wallLabel} on the plan`,
  sketchFaultyWall: wallLabel =>
    `Wall ${wallLabel} on the plan, highlighted: the room doesn’t close here`,
  sketchOpening: title => `${title}, on the plan`,
  unknownLength: '?',
};
