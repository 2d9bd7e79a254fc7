import type { PostAudience } from '@/domain/feed/post';

import { LIGHTS, PAINTS } from '../../art/pictures/lights';
import type { Picture } from '../../art/pictures/render';
import {
  acrossTheWater,
  harbour,
  lakefront,
  paintedWall,
  park,
  pier,
  river,
  underTheTracks,
} from '../../art/pictures/scenes';
import type { Drawing } from '../../art/pictures/shapes';
import { type Handle, LOOKS } from '../looks';

type Remark = readonly [by: Handle, text: string];

export interface SamplePost {
  readonly name: string;
  readonly by: Handle;
  readonly hoursAgo: number;
  readonly text: string;
  readonly photos?: readonly (Picture & { alt: string })[];
  /** The clip's description. */
  readonly clip?: string;
  /** The author's ride of a day ago, as it is or saved as a route. */
  readonly track?: 'ride' | { route: string };
  readonly audience?: PostAudience;
  readonly likes: number;
  /** Each is a comment and its replies. */
  readonly threads?: readonly (readonly Remark[])[];
}

const { dawn, day, golden, dusk, night } = LIGHTS;
const photo = (crop: Picture['crop'], drawing: Drawing, alt: string) => ({ crop, drawing, alt });
const TRIO = [LOOKS.siobhan, LOOKS.bea, LOOKS.amara_o];

export const SCRIPT: readonly SamplePost[] = [
  {
    name: 'sunrise',
    by: 'marisol_v',
    hoursAgo: 0.6,
    likes: 9,
    text: 'Out at 5:40 and had the whole Lakefront Trail to myself. Worth every cold finger.',
    photos: [
      photo(
        'square',
        lakefront(dawn, [LOOKS.marisol_v]),
        'A rider on the lakefront, with the skyline pink behind her',
      ),
      photo('square', harbour(dawn), 'The sun rising beside the harbor lighthouse'),
      photo('square', acrossTheWater(day), 'Two sailboats in front of the skyline'),
    ],
    threads: [
      [
        ['hana_k', 'That lighthouse! Where do you stop for this view?'],
        ['marisol_v', '@hana_k just south of Navy Pier. Come along on Thursday?'],
        ['hana_k', 'Setting three alarms.'],
      ],
      [['deshawn312', 'I was asleep and I regret nothing. Great shots, though.']],
    ],
  },
  {
    name: 'first-ride',
    by: 'hana_k',
    hoursAgo: 1.5,
    likes: 8,
    track: 'ride',
    text: 'My first real ride! Only got lost twice.',
    threads: [
      [['amara_o', 'Getting lost is how you find the good streets. Welcome!']],
      [['tomek', 'Check your tire pressure once a week and it will love you back.']],
    ],
  },
  {
    name: 'way-home',
    by: 'volt_jules',
    hoursAgo: 3,
    likes: 11,
    text: 'Took the long way home. Thanks for filming, @pilsen_nico 🌇',
    clip: 'A rider gliding along the lake at sunset',
    threads: [
      [
        ['pilsen_nico', 'My fee is two tacos.'],
        ['volt_jules', 'Cheap at the price.'],
      ],
    ],
  },
  {
    name: 'rules',
    by: 'deshawn312',
    hoursAgo: 5,
    likes: 3,
    text: '@hana_k you asked where we’re allowed to ride. Bike lanes yes, sidewalks no. I plan my trips on this map, which shows the protected lanes: https://www.cyclosm.org',
    threads: [[['hana_k', 'Bookmarked, thank you!']]],
  },
  {
    name: 'bridge',
    by: 'yusuf_d',
    hoursAgo: 7,
    likes: 6,
    text: 'Bridge 11 of 18. The steel grating hums at exactly 20 km/h.',
    photos: [
      photo(
        'tall',
        river(day, [LOOKS.yusuf_d]),
        'A rider crossing a red steel bridge between towers',
      ),
    ],
    threads: [[['wei_on_wheels', 'Careful on those when it rains. Ask my elbow.']]],
  },
  {
    name: 'night-route',
    by: 'loop_owl',
    hoursAgo: 10,
    likes: 5,
    track: { route: 'Owl’s late shift' },
    text: 'A few of you asked for my night route. Best after ten, when the lights all go your way.',
    threads: [
      [
        ['volt_jules', 'Saved. One charge?'],
        ['loop_owl', 'Just about. Stay out of sport mode.'],
      ],
    ],
  },
  {
    name: 'evening',
    by: 'noor_h',
    hoursAgo: 14,
    likes: 7,
    text: 'جولة مسائية على ضفاف البحيرة. لا أملّ من هذا المنظر أبدًا!',
    photos: [photo('wide', acrossTheWater(dusk), 'أفق شيكاغو عند الغروب')],
    threads: [
      [
        ['yusuf_d', 'ما شاء الله، صورة رائعة'],
        ['noor_h', 'شكرًا يا يوسف!'],
      ],
    ],
  },
  {
    name: 'chai',
    by: 'priya_rides',
    hoursAgo: 17,
    likes: 2,
    audience: 'friends',
    text: 'Friends only: I got the job! Easy ride on Saturday to celebrate, and the chai is on me.',
    threads: [[['marisol_v', 'I knew it! Count me in.']]],
  },
  {
    name: 'headwind',
    by: 'siobhan',
    hoursAgo: 21,
    likes: 4,
    track: 'ride',
    text: 'Headwind on every single street. How does this city do it?',
  },
  {
    name: 'mural',
    by: 'pilsen_nico',
    hoursAgo: 27,
    likes: 8,
    text: 'New wall on 16th Street. Had to pull over.',
    photos: [
      photo(
        'square',
        paintedWall(PAINTS.gold, PAINTS.coral),
        'A scooter parked at a yellow wall under a tiled mural',
      ),
    ],
    threads: [[['bea', 'It even matches your fender.']]],
  },
  {
    name: 'slow-ride',
    by: 'amara_o',
    hoursAgo: 33,
    likes: 7,
    text: 'The slow ride with @bea and @siobhan. Two parks, one bridge, three pastries each. Everyone is welcome next time.',
    photos: [
      photo('square', park(golden, TRIO), 'Three riders in a park with orange trees'),
      photo('square', river(golden, TRIO), 'The three crossing the river in file'),
    ],
    threads: [
      [
        ['siobhan', 'It was four pastries and you know it.'],
        ['amara_o', 'I was protecting you.'],
      ],
    ],
  },
  {
    name: 'range',
    by: 'wei_on_wheels',
    hoursAgo: 46,
    likes: 4,
    text: 'Range test, same commute, same scooter:\n\n20 °C: 38 km\n10 °C: 33 km\n0 °C: 26 km\n\nKeep it indoors overnight, and let the battery warm up before you charge it.',
  },
  {
    name: 'pier',
    by: 'loop_owl',
    hoursAgo: 58,
    likes: 6,
    text: 'Navy Pier, ten minutes before they switch it off.',
    photos: [
      photo('tall', pier(night), 'The big wheel lit up over dark water'),
      photo(
        'tall',
        underTheTracks(night, [LOOKS.loop_owl]),
        'A rider with his light on under a late train',
      ),
    ],
  },
  {
    name: 'train',
    by: 'deshawn312',
    hoursAgo: 76,
    likes: 5,
    text: 'Raced the Green Line for six blocks. We’re calling it a draw.',
    photos: [
      photo(
        'square',
        underTheTracks(day, [LOOKS.deshawn312]),
        'A rider in a green lane under an elevated train',
      ),
    ],
  },
  {
    name: 'rebuilt',
    by: 'tomek',
    hoursAgo: 98,
    likes: 5,
    text: 'Found in an alley with no brakes and a dead battery. Three weekends later, she runs.',
    photos: [
      photo('wide', paintedWall(PAINTS.mint, PAINTS.gold), 'A rebuilt scooter at a green wall'),
    ],
    threads: [
      [
        ['bea', 'Mine squeaks. Do you take patients?'],
        ['tomek', 'Sunday, any time after noon.'],
      ],
    ],
  },
  {
    name: 'hello',
    by: 'bea',
    hoursAgo: 120,
    likes: 3,
    text: 'Sold the car today. No going back now 🛴',
  },
];
