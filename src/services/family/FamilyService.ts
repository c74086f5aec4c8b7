import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {AccountServices} from '../account/createAccountServices';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import {FamilyFeed} from './FamilyFeed';
import {FamilyLinks} from './FamilyLinks';
import {FamilyNotifications} from './FamilyNotifications';
import {InviteCodes} from './InviteCodes';
import {keepListening} from './keepListening';
import {createPromptStore, UNANSWERED_PROMPTS, type PromptStore} from './promptStore';
import type {RefreshCore} from './RefreshTask';
import {WatchedResults} from './WatchedResults';

type FamilyOptions = RefreshCore &
  Pick<CoreServices, 'createPushGateway' | 'notifier' | 'storage' | 't'> &
  Pick<AccountServices, 'firebase'>;

/** Family links, and all that arrives through them. */
export class FamilyService implements Startable {
  readonly links: FamilyLinks;
  readonly invites: InviteCodes;
  readonly feed: FamilyFeed;
  readonly results: WatchedResults;
  readonly notifications: FamilyNotifications;
  readonly prompts: PromptStore;

  constructor(private readonly options: FamilyOptions) {
    this.links = new FamilyLinks(options.storage, options.firebase);
    this.invites = new InviteCodes({...options, links: this.links});
    this.feed = new FamilyFeed({...options, links: this.links});
    this.results = new WatchedResults({...options, links: this.links});
    this.notifications = new FamilyNotifications({...options, feed: this.feed});
    this.prompts = createPromptStore(options.storage);
  }

  start(): Unsubscribe {
    return combineSubscriptions(
      this.notifications.start(),
      this.invites.start(),
      this.feed.start(),
      this.results.start(),
      keepListening(this.options, this.options.firebase, (session, onError) =>
        combineSubscriptions(
          this.links.listen(session, onError),
          this.notifications.listen(session),
        ),
      ),
    );
  }

  /** The feed and the results follow the links at the next `start`. */
  clearAccountData(): void {
    this.links.clear();
    this.invites.clear();
    this.prompts.update(UNANSWERED_PROMPTS);
  }
}
