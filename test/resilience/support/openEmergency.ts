import type {RenderedApp} from '../../support/renderApp';

/** Opens Emergency from the app's first screen, and waits for its 119 button. */
export async function openEmergency(app: RenderedApp) {
  await app.press('Emergency');
  return app.findByRole('button', {name: /^119, /, disabled: false});
}
