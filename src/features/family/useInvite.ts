import {useCallback, useEffect, useState} from 'react';
import type {Invite} from '../../services/family/InviteCodes';
import {useServices} from '../../services/ServicesContext';
import {toInviteError, type InviteError} from './inviteErrors';

type InviteState =
  | {status: 'loading'}
  | {status: 'pending'; invite: Invite}
  | {status: 'failed'; error: InviteError}
  | {status: 'redeemed'; watcherName: string};

/** The driver's code, from its creation until a watcher redeems it. `renew` revokes the code. */
export function useInvite(): {state: InviteState; renew: () => void} {
  const {invites, links} = useServices().family;
  const [state, setState] = useState<InviteState>({status: 'loading'});

  const load = useCallback(() => {
    invites.getOrCreate().then(
      invite => setState({status: 'pending', invite}),
      error => setState({status: 'failed', error: toInviteError(error)}),
    );
  }, [invites]);

  useEffect(() => {
    load();
    return links.onChange(({added}) => {
      const watcher = added.find(person => person.role === 'watcher');
      if (watcher) {
        setState({status: 'redeemed', watcherName: watcher.name});
      }
    });
  }, [links, load]);

  function renew(): void {
    invites.clear();
    setState({status: 'loading'});
    load();
  }

  return {state, renew};
}
