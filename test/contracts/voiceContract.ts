import type { VoiceTransport } from '@/lib/ports/VoiceTransport';

interface TappedVoice extends VoiceTransport {
  /** The call whose other end gets this phone's microphone. */
  heardIn(): string | null | Promise<string | null>;
}

/** What every `VoiceTransport` must do. */
export function testVoiceContract(newPhone: () => TappedVoice): void {
  let voice: TappedVoice;
  beforeEach(() => {
    voice = newPhone();
  });
  afterEach(() => voice.leave());

  test('the microphone is heard from joining until leaving, unless it is muted', async () => {
    const heard = [await voice.heardIn()];
    const steps = [
      () => voice.join('one'),
      () => voice.mute(true),
      () => voice.mute(false),
      () => voice.leave(),
    ];
    for (const step of steps) heard.push(await step().then(() => voice.heardIn()));
    expect(heard).toEqual([null, 'one', null, 'one', null]);
  });

  test('the next call begins unmuted, even if the last is still being left', async () => {
    await voice.join('one');
    await voice.mute(true);
    await Promise.all([voice.leave(), voice.join('two')]);
    expect(await voice.heardIn()).toBe('two');
  });

  test('leaving calls off a join that is under way', async () => {
    await Promise.allSettled([voice.join('one'), voice.leave()]);
    expect(await voice.heardIn()).toBeNull();
  });

  test('leaving and unmuting outside a call do nothing', async () => {
    await voice.leave();
    await voice.mute(false);
    expect(await voice.heardIn()).toBeNull();
  });
}
