// Stands in for the phone's player. It really reads the address, and a test moves its clock.
import axios from 'axios';
import { files } from '../testing/fileSystem';

class FakeSound {
  status = {
    isLoaded: true,
    shouldPlay: false,
    positionMillis: 0,
    rate: 1,
    shouldCorrectPitch: false,
  };
  constructor(
    readonly uri: string,
    private readonly listener: (status: object) => void,
  ) {}

  /** Changes the status and reports it, as the native player does. */
  async report(change: object) {
    this.status = { ...this.status, ...change };
    this.listener(this.status);
  }

  playAsync = () => this.report({ shouldPlay: true });
  pauseAsync = () => this.report({ shouldPlay: false });
  setPositionAsync = (positionMillis: number) => this.report({ positionMillis });
  setRateAsync = (rate: number, shouldCorrectPitch: boolean) =>
    this.report({ rate, shouldCorrectPitch });
  unloadAsync = () => this.report({ isLoaded: false, shouldPlay: false });
}

/** Every sound loaded so far, the latest last. */
export const sounds: FakeSound[] = [];

export const InterruptionModeIOS = { DoNotMix: 1 };

export const Audio = {
  setAudioModeAsync: jest.fn(async () => {}),
  Sound: {
    createAsync: jest.fn(async ({ uri }, _initial, listener) => {
      const bytes = files.get(uri) ?? (await axios.get(uri, { responseType: 'arraybuffer' })).data;
      if (bytes.toString('latin1', 0, 4) !== 'RIFF') throw new Error('This is not audio.');
      sounds.push(new FakeSound(uri, listener));
      return { sound: sounds.at(-1) };
    }),
  },
};
