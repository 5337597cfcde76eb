/** Every step that a plan can have, in assembly order. A plan gets those it has something for. */
export const ASSEMBLY_STEPS = [
  {
    id: 'sides',
    title: 'Prepare the sides',
    instruction:
      'First cut any grooves in all the parts, then band their edges. Lay the sides out as a left and a right, mark where each panel meets them, and drill them while they lie flat. The cut list gives the positions.',
  },
  {
    id: 'bottom',
    title: 'Join the bottom to the sides',
    instruction:
      'Clamp the bottom between the sides with the front edges flush. Drill pilot holes and screw through the sides.',
  },
  {
    id: 'plinth',
    title: 'Fit the plinth',
    instruction:
      'Set the plinth between the sides, tight under the bottom and back from the front edge, and screw into its ends.',
  },
  {
    id: 'dividers',
    title: 'Fit the dividers',
    instruction:
      'Stand each divider on its marks, flush at the front, and screw up through the bottom.',
  },
  {
    id: 'fixedShelves',
    title: 'Fit the fixed shelves',
    instruction:
      'Screw each fixed shelf in place, flush at the front. Where another panel is in the way, use pocket screws from below.',
  },
  {
    id: 'drawerSupports',
    title: 'Fit the drawer supports',
    instruction:
      'Stand the supports clear of the sides and back from the front, so that the drawers pass the hinges. Screw into them through the bottom and the shelf above.',
  },
  {
    id: 'back',
    title: 'Slide in the back',
    instruction:
      'Slide the back down its grooves while the top is still open, good face forward. Make the diagonals equal, then screw it to any divider or fixed shelf in front of it.',
  },
  {
    id: 'bracing',
    title: 'Brace the rear',
    instruction:
      'Clamp the rear pieces between the sides, flush with their rear edges. Make the diagonals equal and screw into the ends.',
  },
  {
    id: 'insetTop',
    title: 'Close with the top',
    instruction:
      'Lower the top between the sides, flush at the front. Check that the diagonals are equal and screw it to every upright.',
  },
  {
    id: 'overlayTop',
    title: 'Lay on the top',
    instruction:
      'Lay the top on the uprights, flush at the rear and both ends. Fix it from below with pocket screws, so that none shows.',
  },
  {
    id: 'topRails',
    title: 'Close with the rails',
    instruction:
      'Fit each top rail between the sides, flush with their upper ends. Check that the diagonals are equal and screw through the sides.',
  },
  {
    id: 'legs',
    title: 'Fit the legs',
    instruction:
      'Screw the legs under the bottom. Lift the unit upright without leaning it on them, and level it.',
  },
  {
    id: 'wallAnchors',
    title: 'Anchor it to the wall',
    instruction:
      'Stand the unit in place, level it and anchor its top to a stud or solid wall before you load it. Furniture that is not anchored can tip over.',
  },
  {
    id: 'wallBrackets',
    title: 'Hang it on the wall',
    instruction:
      'Fix a bracket at the top of each upright. Hang the unit on studs or solid wall, with fixings rated for its loaded weight, and level it.',
  },
  {
    id: 'shelves',
    title: 'Put in the shelves',
    instruction:
      'Push in four pins for each shelf and lay it on them with the banded edge forward.',
  },
  {
    id: 'blindCorner',
    title: 'Close the blind end',
    instruction:
      'Screw the post in flush with the front, centred on the edge of the blind panel. Then fix the panel to the post and the carcass.',
  },
  {
    id: 'hangingRails',
    title: 'Fit the hanging rails',
    instruction:
      'Screw the supports to the uprights, halfway between front and back. Cut each rail to length and drop it in.',
  },
  {
    id: 'drawerBoxes',
    title: 'Build the drawer boxes',
    instruction:
      'Screw both sides to the box front, slide the bottom into its groove and close the box with its back. Check that the diagonals are equal.',
  },
  {
    id: 'drawerFronts',
    title: 'Fit the drawers and their fronts',
    instruction:
      'Mount the slides level and run the boxes in. Working upward, space each front evenly, screw it on from inside the box and add its handle.',
  },
  {
    id: 'doors',
    title: 'Hang the doors',
    instruction:
      'Test the hinge boring on an offcut, then bore the doors, keeping each hinge clear of the shelves. Hang them, even out the gaps and add the handles.',
  },
] as const;

export type StepId = (typeof ASSEMBLY_STEPS)[number]['id'];
