export const JOINT_KINDS = ['bigToe', 'foot', 'ankle', 'knee', 'hand', 'wrist', 'elbow'] as const;
export type JointKind = (typeof JOINT_KINDS)[number];

export const BODY_SIDES = ['left', 'right'] as const;
export type BodySide = (typeof BODY_SIDES)[number];

export type JointId = `${BodySide}-${JointKind}`;

export const JOINT_IDS: JointId[] = JOINT_KINDS.flatMap((kind) =>
  BODY_SIDES.map((side) => `${side}-${kind}` as const),
);

export const WARNING_SIGNS = ['tingle', 'warmth', 'stiffness'] as const;

export const MAX_PAIN = 10;
export const MAX_WATER_GLASSES = 20;
export const MAX_ALCOHOL_DRINKS = 20;
