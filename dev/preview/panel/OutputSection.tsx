import type {ReactElement} from 'react';
import type {FakeDevice} from '../../fakes/createFakeDevice';

/** What the phone last sent outside the app. */
export function OutputSection({device}: {device: FakeDevice}): ReactElement {
  const {speech, urlOpener, clipboard, shareSheet} = device;
  const outputs = {
    Spoken: speech.utterances.at(-1)?.text,
    Opened: urlOpener.openedUrls.at(-1),
    Copied: clipboard.text,
    'Shared text': shareSheet.sharedTexts.at(-1),
    'Shared file': shareSheet.sharedPaths.at(-1),
  };
  return (
    <section>
      <h2>Last output</h2>
      <dl>
        {Object.entries(outputs).map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{value || '–'}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
