import { z } from 'zod';

import type { QueryShapes } from '../queryShape';
import { type Placing, REACHES, SPANS } from './ranking';

export const RANKING_INPUTS = {
  readRanking: z.strictObject({ span: z.enum(SPANS), reach: z.enum(REACHES) }),
} as const;

export interface RankingOutputs {
  readRanking: { top: Placing[]; own: Placing };
}

const MOST_METRES = { metres: 'desc' } as const;

const MOST_KM = { totalKm: 'desc' } as const;

export const RANKING_QUERIES = {
  worldStandings: {
    collection: 'standings',
    where: { period: '==', hidden: '==' },
    orderBy: MOST_METRES,
  },
  cityStandings: {
    collection: 'standings',
    where: { period: '==', hidden: '==', cityId: '==' },
    orderBy: MOST_METRES,
  },
  worldTotals: { collection: 'users', where: { status: '==' }, orderBy: MOST_KM },
  cityTotals: {
    collection: 'users',
    where: { status: '==', 'homeCity.id': '==' },
    orderBy: MOST_KM,
  },
} as const satisfies QueryShapes;
