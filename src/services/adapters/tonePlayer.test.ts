import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { createTonePlayer } from './tonePlayer';

let mockSounds = [];

jest.mock(
  'react-native-sound',
  () =>
    class FakeSound {
      static setCategory() {}
      state = 'loading';

      constructor(fileName, _basePath, onLoad) {
        this.fileName = fileName;
        this.finishLoading = (error = null) => onLoad(error);
        mockSounds.push(this);
      }

      play(onEnd) {
        this.state = 'playing';
        this.finishPlaying = onEnd;
      }

      release() {
        this.state = 'released';
      }
    },
);

async function startTone(player, tone) {
  const playback = player.playTone(tone);
  const sound = mockSounds.at(-1);
  sound.finishLoading();
  await flushPromises();
  return { playback, sound };
}

beforeEach(() => {
  mockSounds = [];
});

afterEach(() => jest.restoreAllMocks());

it("plays the tone's bundled file", async () => {
  const { sound } = await startTone(createTonePlayer(), 'pager');

  expect(sound).toMatchObject({ fileName: 'tone_pager.wav', state: 'playing' });
});

it.each([
  ['ios', ['Playback']],
  ['android', []],
])('on %s, sets the audio categories %j', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const setCategory = jest.spyOn(Sound, 'setCategory');

  await startTone(createTonePlayer(), 'pager');

  expect(setCategory.mock.calls.flat()).toEqual(expected);
});

it('resolves and releases the sound when playback ends', async () => {
  const { playback, sound } = await startTone(createTonePlayer(), 'fire');

  sound.finishPlaying();
  await playback;

  expect(sound.state).toBe('released');
});

it('resolves and releases the sound when stopped', async () => {
  const player = createTonePlayer();
  const { playback, sound } = await startTone(player, 'fire');

  player.stopTone();
  await playback;

  expect(sound.state).toBe('released');
});

it('stops the current tone when another starts', async () => {
  const player = createTonePlayer();

  await startTone(player, 'fire');
  await startTone(player, 'pager');

  expect(mockSounds.map(({ state }) => state)).toEqual(['released', 'playing']);
});

it('does not play a tone that was stopped while it loaded', async () => {
  const player = createTonePlayer();
  const playback = player.playTone('fire');
  const playSpy = jest.spyOn(mockSounds[0], 'play');

  player.stopTone();
  mockSounds[0].finishLoading();
  await playback;

  expect(playSpy).not.toHaveBeenCalled();
});

it('rejects with the file name when loading fails', async () => {
  const playback = createTonePlayer().playTone('fire');

  mockSounds[0].finishLoading({ message: 'resource not found' });

  await expect(playback).rejects.toThrow('Cannot load tone_fire.wav');
});
