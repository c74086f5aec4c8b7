import type {Scene} from '../Scene';

export const scenes: Record<string, Scene> = {
  async empty({phone, capture}) {
    await phone.run(preview => preview.signInLocally());
    await capture('empty');
  },
};
