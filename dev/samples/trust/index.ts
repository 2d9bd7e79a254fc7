import { getAuth } from 'firebase-admin/auth';

import { directId } from '@/domain/chat/conversation';
import { messageTarget } from '@/domain/social/report';
import { setModerator } from '@/functions/src/trust/moderation/role';

import type { Ports } from '../../ports';
import { adminApp } from '../../riders/adminApp';
import { postIdOf } from '../feed/posts';
import { SCRIPT } from '../feed/script';
import type { Sample } from '../stage';

export const SAMPLE_MODERATOR = 'moderator@voltflock.test';

export const appointSampleModerator = (ports: Ports): Promise<boolean> =>
  setModerator(getAuth(adminApp(ports)), SAMPLE_MODERATOR, true);

const NIGHT_RIDE = postIdOf(SCRIPT.find(({ by }) => by === 'loop_owl')!);

export const samples: readonly Sample[] = [
  {
    id: 'reported-post',
    async make({ as }) {
      const about = { targetType: 'post', targetId: NIGHT_RIDE, reason: 'dangerous' } as const;
      await as('amara_o').call('report', {
        ...about,
        note: 'New riders will copy this after dark.',
      });
      await as('yusuf_d').call('report', { ...about, note: '' });
    },
  },
  {
    id: 'listed-word',
    make: ({ as }) =>
      as('siobhan').call('addComment', {
        id: 'sample-listed-word',
        postId: NIGHT_RIDE,
        parentId: null,
        text: 'Mind the pothole at Lake and Wells. That bastard took my front tyre.',
      }),
  },
  {
    id: 'reported-message',
    async make({ as }) {
      const [sender, reader] = [as('volt_jules'), as('hana_k')];
      const { message } = await sender.call('sendMessage', {
        id: 'sample-reported',
        conversationId: directId(sender.uid, reader.uid),
        text: 'I can take the speed limit off your scooter. $40 in gift cards, up front.',
        photo: null,
        routeId: null,
        listingId: null,
      });
      const note = 'I have never spoken to them.';
      await reader.call('report', { ...messageTarget(message), reason: 'spam', note });
    },
  },
  {
    id: 'feedback',
    async make({ as }) {
      await as('wei_on_wheels').call('sendFeedback', {
        topic: 'idea',
        message:
          'Could a ride note the battery at its start and end?\nI would retire my spreadsheet.',
      });
      await as('hana_k').call('sendFeedback', {
        topic: 'question',
        message: 'Do rides in another city count toward the Chicago ranking?',
      });
    },
  },
];
