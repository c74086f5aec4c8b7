import {act, render, renderHook, screen} from '@testing-library/react-native';
import {Modal, Text} from 'react-native';
import {AppText} from '../../src/shared/components/AppText';
import {DialogHost} from '../../src/shared/dialog/DialogHost';
import {useDialog} from '../../src/shared/dialog/useDialog';
import {TYPOGRAPHY} from '../../src/shared/theme/typography';
import {renderApp} from '../support/renderApp';
import ModalMock from './mocks/Modal';
import {setPlatform} from './platform';

beforeEach(() => setPlatform('ios'));

describe('a closed sheet', () => {
  /** Opens and closes a sheet, and waits out both animations. */
  async function closeSheet() {
    const {result} = renderHook(useDialog, {wrapper: DialogHost});
    const onSettled = jest.fn();
    let close;
    await act(async () => {
      result.current
        .showSheet(closeWith => {
          close = closeWith;
          return <Text>Sheet</Text>;
        })
        .then(onSettled);
    });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await act(async () => close(true));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    return onSettled;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    // The test decides when UIKit reports the dismissal.
    jest.spyOn(ModalMock.prototype, 'componentDidUpdate').mockImplementation();
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('settles on iOS only after UIKit has dismissed it', async () => {
    const onSettled = await closeSheet();
    expect(onSettled).not.toHaveBeenCalled();

    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

    expect(onSettled).toHaveBeenCalledWith(true);
  });

  it('settles on Android, which reports no dismissal', async () => {
    setPlatform('android');

    expect(await closeSheet()).toHaveBeenCalledWith(true);
  });
});

describe('AppText', () => {
  it('has no fixed line height on iOS when it shrinks to fit', () => {
    render(<AppText adjustsFontSizeToFit>12:34</AppText>);

    expect(screen.getByText('12:34')).not.toHaveStyle({lineHeight: TYPOGRAPHY.body.lineHeight});
  });

  it('is a native live region with aria-live', () => {
    render(<AppText aria-live="polite">Enter a name</AppText>);

    expect(screen.getByText('Enter a name')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});

it('limits the back gesture of iOS to the edge of the screen', async () => {
  const app = await renderApp();

  expect(app.UNSAFE_queryAllByProps({fullScreenSwipeEnabled: false})).not.toEqual([]);
});
