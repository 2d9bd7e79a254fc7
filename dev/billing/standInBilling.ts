import { Alert, Platform } from 'react-native';

import type { Backend } from '@/lib/api/backend';
import type { Billing } from '@/lib/ports/Billing';
import type { KeyValueStore } from '@/lib/ports/KeyValueStore';

import { standInStore, type StoreSheet } from './standInStore';

const TITLE = 'Stand-in store';
const CANCEL = 'Cancel';

const phoneSheet: StoreSheet = (question, answers) =>
  new Promise((settle) =>
    Alert.alert(TITLE, question, [
      { text: CANCEL, style: 'cancel', onPress: () => settle(null) },
      ...answers.map((text) => ({ text, onPress: () => settle(text) })),
    ]),
  );

const browserSheet: StoreSheet = (question, answers) =>
  new Promise((settle) => {
    const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: TITLE });
    const part = (tag: string, textContent: string) =>
      dialog.appendChild(Object.assign(document.createElement(tag), { textContent }));
    dialog.style.cssText =
      'font: 16px system-ui; border: 0; border-radius: 16px; padding: 4px 20px 16px';
    part('h3', TITLE);
    part('p', question);
    for (const answer of [...answers, CANCEL]) {
      const button = part('button', answer);
      button.style.cssText = 'font: inherit; min-height: 44px; margin: 2px; padding: 0 12px';
      button.onclick = () => dialog.close(answer);
    }
    dialog.onclose = () => {
      dialog.remove();
      settle(answers.find((answer) => answer === dialog.returnValue) ?? null);
    };
    document.body.appendChild(dialog).showModal();
  });

export const standInBilling = (backend: Backend, storage: KeyValueStore): Billing =>
  standInStore(backend, storage, Platform.OS === 'web' ? browserSheet : phoneSheet);
