import type { Habit, Sample } from '../stage';
import { answerMessages, greetNewcomers, pickUpCalls } from './company';
import { GROUP_TALK } from './groupTalk';

export const samples: readonly Sample[] = [GROUP_TALK];
export const habits: readonly Habit[] = [greetNewcomers, answerMessages, pickUpCalls];
