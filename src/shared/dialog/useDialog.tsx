import {useMemo} from 'react';
import {useRequiredContext} from '../useRequiredContext';
import {ConfirmationSheet, type Confirmation} from './ConfirmationSheet';
import {DialogContext, type ShowSheet} from './DialogHost';

interface Dialog {
  showSheet: ShowSheet;
  /** Resolves to true only when the user presses the confirm button. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export function useDialog(): Dialog {
  const showSheet = useRequiredContext(DialogContext, 'DialogContext');
  return useMemo(
    () => ({
      showSheet,
      async confirm(confirmation) {
        const answer = await showSheet<boolean>(close => (
          <ConfirmationSheet {...confirmation} onAnswer={close} />
        ));
        return answer === true;
      },
    }),
    [showSheet],
  );
}
