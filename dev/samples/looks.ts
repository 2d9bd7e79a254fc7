import { PAINTS, SKINS } from '../art/pictures/lights';
import type { Look } from '../art/pictures/people';

const { gold, coral, teal, cream, plum, mint, pink, navy, black } = PAINTS;
const { fair, tan, brown, dark } = SKINS;
const [chestnut, ginger] = ['#5A3524', '#C2602F'];

export const LOOKS = {
  marisol_v: { skin: tan, jacket: coral, helmet: gold, hair: chestnut, wears: 'longHair' },
  deshawn312: { skin: dark, jacket: gold, helmet: teal, hair: black, wears: 'beard' },
  priya_rides: { skin: brown, jacket: plum, helmet: cream, hair: black, wears: 'longHair' },
  tomek: { skin: fair, jacket: teal, helmet: coral, hair: chestnut, wears: 'beard' },
  hana_k: { skin: fair, jacket: pink, helmet: teal, hair: black, wears: 'longHair' },
  loop_owl: { skin: fair, jacket: mint, helmet: plum, hair: ginger, wears: 'glasses' },
  amara_o: { skin: dark, jacket: mint, helmet: coral, hair: black, wears: 'longHair' },
  yusuf_d: { skin: tan, jacket: coral, helmet: navy, hair: black, wears: 'beard' },
  bea: { skin: tan, jacket: gold, helmet: plum, hair: chestnut, wears: 'glasses' },
  wei_on_wheels: { skin: fair, jacket: teal, helmet: gold, hair: black, wears: 'glasses' },
  pilsen_nico: { skin: brown, jacket: gold, helmet: coral, hair: black },
  siobhan: { skin: fair, jacket: teal, helmet: cream, hair: ginger, wears: 'longHair' },
  volt_jules: { skin: dark, jacket: pink, helmet: gold, hair: black },
  noor_h: { skin: tan, jacket: plum, helmet: mint, hair: chestnut, wears: 'longHair' },
} as const satisfies Record<string, Look>;

export type Handle = keyof typeof LOOKS;

export const HANDLES = Object.keys(LOOKS) as Handle[];
